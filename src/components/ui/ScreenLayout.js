import {useIsFocused} from '@react-navigation/native';
import {KeyboardAvoidingView, ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled, {useTheme} from 'styled-components/native';
import {useRefreshControl} from '../../hooks/ui/useRefreshControl';
import {ScreenHeader} from './ScreenHeader';
import {ToastHost} from './ToastHost';

const Container = styled(KeyboardAvoidingView)`
  flex: 1;
  background-color: ${({theme}) => theme.colors.background};
`;

const HeaderBar = styled.View`
  flex-direction: row;
  align-items: center;
  padding: ${({theme}) => theme.spacing.xs}px;
  padding-top: ${({theme, $inset}) => $inset + theme.spacing.xs}px;
  border-bottom-width: 1px;
  border-bottom-color: ${({theme}) => theme.colors.border};
  background-color: ${({theme}) => theme.colors.surface};
`;

const FooterBar = styled.View`
  gap: ${({theme}) => theme.spacing.md}px;
  padding: ${({theme}) => `${theme.spacing.md}px ${theme.spacing.lg}px`};
  padding-bottom: ${({theme, $inset}) => $inset + theme.spacing.md}px;
  border-top-width: 1px;
  border-top-color: ${({theme}) => theme.colors.border};
  background-color: ${({theme}) => theme.colors.surface};
`;

const BottomInset = styled.View`
  height: ${({$inset}) => $inset}px;
`;

// Separate, so that a change of focus does not render the layout.
function FocusedToastHost() {
  return useIsFocused() && <ToastHost isNested />;
}

/**
 * A screen with a header, content and a pinned `footer`, clear of the system
 * bars and the keyboard. `header` replaces the back button, `title` and
 * `headerAction`. A `PagedList` needs `isScrollable={false}`.
 */
export function ScreenLayout({
  title,
  headerAction,
  header,
  footer,
  onRefresh,
  isScrollable = true,
  children,
}) {
  const {spacing} = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    // The offset cancels the bottom inset, which the keyboard covers.
    <Container behavior="padding" keyboardVerticalOffset={-insets.bottom}>
      <HeaderBar $inset={insets.top}>
        {header ?? <ScreenHeader title={title} action={headerAction} />}
      </HeaderBar>
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{padding: spacing.lg, gap: spacing.lg}}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
      <FocusedToastHost />
      {footer ? (
        <FooterBar $inset={insets.bottom}>{footer}</FooterBar>
      ) : (
        <BottomInset $inset={insets.bottom} />
      )}
    </Container>
  );
}
