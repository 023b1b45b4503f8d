import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled, {useTheme} from 'styled-components/native';
import {AppText} from './AppText';
import {IconAction} from './IconAction';
import {Stack} from './Stack';
import {ToastHost} from './ToastHost';

// iOS can refuse to present another sheet, or the share sheet, while a modal's
// dismissal is animating.
const ANIMATION_TYPE = Platform.OS === 'ios' ? 'none' : 'fade';

const Overlay = styled(KeyboardAvoidingView)`
  flex: 1;
  background-color: ${({theme}) => theme.colors.backdrop};
`;

const Backdrop = styled.Pressable`
  flex-grow: 1;
  min-height: ${({theme, $inset}) => $inset + theme.spacing.xl}px;
`;

const Panel = styled.View`
  flex-shrink: 1;
  align-self: center;
  width: 100%;
  max-width: ${({theme}) => theme.sizes.column}px;
  padding-bottom: ${({$inset}) => $inset}px;
  border-top-left-radius: ${({theme}) => theme.radii.xl}px;
  border-top-right-radius: ${({theme}) => theme.radii.xl}px;
  background-color: ${({theme}) => theme.colors.surface};
`;

const Title = styled(AppText)`
  flex: 1;
  padding: ${({theme}) => theme.spacing.sm}px;
`;

/**
 * A modal sheet, open while it is rendered. Content that scrolls by itself, or
 * rows that reach the edges, set `isScrollable` to false. With
 * `hasUnsavedInput`, a tap outside it only dismisses the keyboard.
 */
export function BottomSheet({
  title,
  footer,
  isScrollable = true,
  hasUnsavedInput,
  onClose,
  children,
}) {
  const {spacing} = useTheme();
  const insets = useSafeAreaInsets();
  const contentStyle = {gap: spacing.lg, padding: spacing.lg, paddingTop: 0};
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={ANIMATION_TYPE}
      onRequestClose={onClose}>
      <Overlay
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        onAccessibilityEscape={onClose}>
        <Backdrop
          accessible={false}
          tabIndex={-1}
          onPress={hasUnsavedInput ? Keyboard.dismiss : onClose}
          $inset={insets.top}
        />
        <ToastHost isNested />
        <Panel $inset={insets.bottom}>
          <Stack isRow padding="sm">
            <Title role="heading" variant="title">
              {title}
            </Title>
            <IconAction
              icon="x"
              label="Close"
              color="secondary"
              onPress={onClose}
            />
          </Stack>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={contentStyle}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <Stack style={contentStyle}>{footer}</Stack>}
        </Panel>
      </Overlay>
    </Modal>
  );
}
