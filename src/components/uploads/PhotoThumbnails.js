import {useState} from 'react';
import {View} from 'react-native';
import styled from 'styled-components/native';
import {PressTarget} from '../ui/PressTarget';
import {Stack} from '../ui/Stack';
import {AuthenticatedImage} from './AuthenticatedImage';
import {PhotoViewer} from './PhotoViewer';

const Thumbnail = styled(PressTarget)`
  overflow: hidden;
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
  border: 1px solid ${({theme}) => theme.colors.controlBorder};
  border-radius: ${({theme}) => theme.radii.md}px;
  background-color: ${({theme}) => theme.tones.neutral.tint};
`;

/** Thumbnails that open the viewer. `renderFooter(index)` goes under each. */
export function PhotoThumbnails({
  photos,
  noun = 'Photo',
  size = 84,
  renderFooter,
}) {
  const [openIndex, setOpenIndex] = useState(null);
  return (
    <Stack isRow isWrapping gap="sm" align="flex-start">
      {photos.map((photo, index) => (
        <View
          key={photo.uri ?? photo.fileName ?? photo.url}
          style={{width: size}}>
          <Thumbnail
            aria-label={`Open ${noun.toLowerCase()} ${index + 1}`}
            onPress={() => setOpenIndex(index)}
            $size={size}>
            <AuthenticatedImage photo={photo} label={`${noun} ${index + 1}`} />
          </Thumbnail>
          {renderFooter?.(index)}
        </View>
      ))}
      {openIndex !== null && (
        <PhotoViewer
          photos={photos}
          noun={noun}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Stack>
  );
}
