import {useEffect} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import styled from 'styled-components/native';
import {restoreLatestToast} from '../../utils/ui/toast';
import {AppText} from './AppText';
import {FeatherIcon} from './FeatherIcon';

// Clears a pinned footer.
const BOTTOM_OFFSET = 88;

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

const createToastRenderer =
  icon =>
  ({text1, isVisible}) =>
    isVisible && (
      <Container role="alert" testID="toast">
        <FeatherIcon name={icon} color="onButton" />
        <AppText color="onButton">{text1}</AppText>
      </Container>
    );

const TOAST_RENDERERS = {
  success: createToastRenderer('check-circle'),
  error: createToastRenderer('alert-circle'),
};

/** The host that mounted last shows the toasts, so each modal has its own. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  // A sheet often closes right after showing a toast.
  useEffect(() => restoreLatestToast, []);
  return (
    <Toast
      config={TOAST_RENDERERS}
      position="bottom"
      bottomOffset={BOTTOM_OFFSET + insets.bottom}
    />
  );
}
