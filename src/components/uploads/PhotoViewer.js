import {useRef, useState} from 'react';
import {Modal, ScrollView, StatusBar} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {AppText} from '../ui/AppText';
import {IconAction} from '../ui/IconAction';
import {Stack} from '../ui/Stack';
import {AuthenticatedImage} from './AuthenticatedImage';

const ZOOM_FACTOR = 2.5;

const Container = styled.View`
  flex: 1;
  padding: ${({$insets}) => `${$insets.top}px 0 ${$insets.bottom}px`};
  background-color: ${({theme}) => theme.colors.photoBackdrop};
`;

/** Shows `photos` full screen, one at a time. `noun` names one, such as "Receipt". */
export function PhotoViewer({photos, initialIndex, noun, onClose}) {
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const [viewport, setViewport] = useState({width: 0, height: 0});
  const verticalRef = useRef(null);
  const horizontalRef = useRef(null);
  const scale = isZoomed ? ZOOM_FACTOR : 1;
  const title =
    photos.length > 1 ? `${noun} ${index + 1} of ${photos.length}` : noun;
  return (
    <Modal
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      <Container onAccessibilityEscape={onClose} $insets={insets}>
        <Stack isRow justify="space-between" padding="xs">
          <IconAction
            icon="x"
            label="Close"
            color="onButton"
            onPress={onClose}
          />
          <AppText role="heading" variant="title" color="onButton">
            {title}
          </AppText>
          <IconAction
            icon={isZoomed ? 'zoom-out' : 'zoom-in'}
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            color="onButton"
            onPress={() => setIsZoomed(!isZoomed)}
          />
        </Stack>
        <ScrollView
          ref={verticalRef}
          tabIndex={0}
          onContentSizeChange={(width, height) =>
            verticalRef.current?.scrollTo({
              y: (height - viewport.height) / 2,
              animated: false,
            })
          }
          style={{flex: 1}}
          onLayout={event => setViewport(event.nativeEvent.layout)}>
          <ScrollView
            ref={horizontalRef}
            horizontal
            tabIndex={0}
            onContentSizeChange={width =>
              horizontalRef.current?.scrollTo({
                x: (width - viewport.width) / 2,
                animated: false,
              })
            }>
            <Stack
              style={{
                width: viewport.width * scale,
                height: viewport.height * scale,
              }}>
              <AuthenticatedImage
                photo={photos[index]}
                label={title}
                resizeMode="contain"
                messageColor="onButton"
              />
            </Stack>
          </ScrollView>
        </ScrollView>
        {photos.length > 1 && (
          <Stack isRow justify="space-evenly" padding="sm">
            <IconAction
              icon="chevron-left"
              label="Previous"
              color="onButton"
              isDisabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <IconAction
              icon="chevron-right"
              label="Next"
              color="onButton"
              isDisabled={index === photos.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </Stack>
        )}
      </Container>
    </Modal>
  );
}
