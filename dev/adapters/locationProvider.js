const STATUS_BY_ERROR_CODE = {1: 'denied', 2: 'disabled', 3: 'timeout'};

export const locationProvider = {
  getLocation: ({timeoutMs}) =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        ({coords}) =>
          resolve({
            status: 'found',
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyM: coords.accuracy,
            isMocked: false,
          }),
        error => resolve({status: STATUS_BY_ERROR_CODE[error.code]}),
        {enableHighAccuracy: true, timeout: timeoutMs},
      ),
    ),
};
