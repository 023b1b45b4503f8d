let watchId = null;

export const locationTracker = {
  // The browser prompts when the watch starts.
  async requestPermission() {
    const {state} = await navigator.permissions.query({name: 'geolocation'});
    return state === 'denied' ? 'denied' : null;
  },

  async startTracking({onFix, onFailure}) {
    navigator.geolocation.clearWatch(watchId);
    watchId = navigator.geolocation.watchPosition(
      ({coords}) =>
        onFix({
          // A position's own timestamp ignores an emulated clock.
          timestampMs: Date.now(),
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          speedMps: coords.speed,
        }),
      error => {
        if (error.code === error.PERMISSION_DENIED) {
          onFailure('denied');
        }
      },
      {enableHighAccuracy: true},
    );
  },

  stopTracking: async () => navigator.geolocation.clearWatch(watchId),

  async openSettings() {
    throw new Error("Allow location in your browser's settings for this site.");
  },
};
