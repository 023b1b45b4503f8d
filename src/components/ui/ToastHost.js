import {useEffect, useState, useSyncExternalStore} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import styled, {useTheme} from 'styled-components/native';
import {useIsActiveToastHost} from '../../hooks/ui/useIsActiveToastHost';
import {
  getCurrentToast,
  hideToast,
  subscribeToToast,
} from '../../utils/ui/toast';
import {AppText} from './AppText';
import {FeatherIcon} from './FeatherIcon';

const ICONS = {success: 'check-circle', error: 'alert-circle'};

const Strip = styled.View`
  align-self: stretch;
  height: ${({$height}) => $height}px;
  overflow: hidden;
`;

const Container = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${({theme}) => theme.spacing.md}px;
  width: 90%;
  max-width: ${({theme}) => theme.sizes.column - theme.spacing.xxl}px;
  padding: ${({theme}) => `${theme.spacing.md}px ${theme.spacing.lg}px`};
  border-radius: ${({theme}) => theme.radii.lg}px;
  background-color: ${({theme}) => theme.colors.toast};
  pointer-events: none;
`;

function ToastMessage({type, message, onHeightChange}) {
  useEffect(() => () => onHeightChange(0), [onHeightChange]);
  return (
    <Container
      role="alert"
      testID="toast"
      onLayout={({nativeEvent}) => onHeightChange(nativeEvent.layout.height)}>
      <FeatherIcon name={ICONS[type]} color="onButton" />
      <AppText color="onButton">{message}</AppText>
    </Container>
  );
}

function ToastStrip({toast, hasBottomInset}) {
  const {spacing} = useTheme();
  const insets = useSafeAreaInsets();
  const [toastHeight, setToastHeight] = useState(0);
  const bottomOffset = spacing.sm + (hasBottomInset ? insets.bottom : 0);

  useEffect(() => {
    Toast.show({type: toast.type, text1: toast.message});
  }, [toast]);

  const renderToast = ({type, text1, isVisible}) =>
    isVisible && (
      <ToastMessage
        type={type}
        message={text1}
        onHeightChange={setToastHeight}
      />
    );
  return (
    <Strip $height={toastHeight && spacing.sm + toastHeight + bottomOffset}>
      <Toast
        config={{success: renderToast, error: renderToast}}
        position="bottom"
        bottomOffset={bottomOffset}
        avoidKeyboard={false}
        autoHide={false}
        onHide={hideToast}
      />
    </Strip>
  );
}

/**
 * Shows toasts in a strip that takes its own space in the layout, so that they
 * cover nothing. The host of the focused screen or the top sheet `isNested`.
 */
export function ToastHost({isNested}) {
  const isActive = useIsActiveToastHost(!isNested);
  const toast = useSyncExternalStore(subscribeToToast, getCurrentToast);
  return (
    isActive && toast && <ToastStrip toast={toast} hasBottomInset={!isNested} />
  );
}
