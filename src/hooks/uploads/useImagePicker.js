import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useAction} from '../common/useAction';
import {useIsPreloaded} from '../common/useIsPreloaded';
import {useServices} from '../common/useServices';

/**
 * Returns `pickImages(source, limit)`, which passes the picked photos to
 * `onPick`, and `isDenied` for each source: 'camera' and 'library'.
 */
export function useImagePicker(onPick) {
  const {imagePicker} = useServices().platform;
  const [isDenied, setIsDenied] = useState({camera: false, library: false});
  const isPreloaded = useIsPreloaded();

  useEffect(() => {
    if (isPreloaded) {
      return undefined;
    }
    async function checkPermissions() {
      setIsDenied({
        camera: await imagePicker.isDenied('camera'),
        library: await imagePicker.isDenied('library'),
      });
    }
    checkPermissions();
    // The user may come back from granting one in the phone's settings.
    const subscription = AppState.addEventListener('change', checkPermissions);
    return () => subscription.remove();
  }, [imagePicker, isPreloaded]);

  const [pickImages] = useAction(async (source, limit) => {
    const {status, uris} = await imagePicker.pickImages({source, limit});
    if (status === 'denied') {
      setIsDenied(previous => ({...previous, [source]: true}));
    } else if (status === 'picked') {
      onPick(uris.map(uri => ({uri})));
    }
  });

  return {pickImages, isDenied};
}
