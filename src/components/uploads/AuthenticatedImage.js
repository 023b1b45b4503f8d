import {skipToken} from '@reduxjs/toolkit/query/react';
import {useEffect, useState} from 'react';
import styled from 'styled-components/native';
import {useIsPreloaded} from '../../hooks/common/useIsPreloaded';
import {useServices} from '../../hooks/common/useServices';
import {uploadEndpoints} from '../../services/uploads.service';
import {AppText} from '../ui/AppText';
import {FeatherIcon} from '../ui/FeatherIcon';
import {Spinner} from '../ui/Spinner';
import {Stack} from '../ui/Stack';

// An upload never changes.
const DOWNLOAD_OPTIONS = {
  refetchOnFocus: false,
  refetchOnMountOrArgChange: false,
};

const Picture = styled.Image`
  flex: 1;
`;

function useStoredFileUri(fileName) {
  const {fileStorage} = useServices().platform;
  const [storedFile, setStoredFile] = useState(null);
  useEffect(() => {
    if (fileName) {
      fileStorage
        .getFileUri(fileName)
        .then(uri => setStoredFile({fileName, uri}));
    }
  }, [fileStorage, fileName]);
  return storedFile?.fileName === fileName ? storedFile?.uri : undefined;
}

/**
 * Fills its parent with `photo`: `{uri}` just picked, `{fileName}` in the outbox,
 * or `{url}` on the server. That one is downloaded through the HTTP client, so
 * it shares the token refresh.
 */
export function AuthenticatedImage({
  photo,
  label,
  resizeMode = 'cover',
  messageColor = 'secondary',
}) {
  const storedUri = useStoredFileUri(photo.fileName);
  const isPreloaded = useIsPreloaded();
  const isRemote = !photo.uri && !photo.fileName;
  const download = uploadEndpoints.downloadImage.useQuery(
    isRemote && !isPreloaded ? photo.url : skipToken,
    DOWNLOAD_OPTIONS,
  );
  const uri = photo.uri ?? storedUri ?? download.currentData;
  if (uri) {
    return (
      <Picture
        accessible
        aria-label={label}
        source={{uri}}
        resizeMode={resizeMode}
      />
    );
  }
  return (
    <Stack flex={1} gap="xs" align="center" justify="center">
      {download.isError || storedUri === null ? (
        <>
          <FeatherIcon name="cloud-off" color={messageColor} />
          <AppText variant="caption" color={messageColor} align="center">
            Not loaded
          </AppText>
        </>
      ) : (
        <Spinner />
      )}
    </Stack>
  );
}
