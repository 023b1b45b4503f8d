import {KeyboardAvoidingView, ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled, {useTheme} from 'styled-components/native';
import {AppText} from '../ui/AppText';
import {BrandMark} from '../ui/BrandMark';
import {Stack} from '../ui/Stack';
import {AuthLink} from './AuthLink';

const Container = styled(KeyboardAvoidingView)`
  flex: 1;
  padding-top: ${({$inset}) => $inset}px;
  background-color: ${({theme}) => theme.colors.surface};
`;

const Content = styled.View`
  flex-grow: 1;
  justify-content: center;
  gap: ${({theme}) => theme.spacing.lg}px;
`;

/** Content centred under the mark, with `links` to the named routes at the bottom. */
export function AuthLayout({title, subtitle, links = [], children}) {
  const {spacing} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Container behavior="padding" $inset={insets.top}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          gap: spacing.lg,
          padding: spacing.xl,
          paddingBottom: spacing.xl + insets.bottom,
        }}>
        <Content>
          <Stack align="center" gap="md" padding="sm">
            <BrandMark size={64} />
            <Stack gap="xs" style={{alignSelf: 'stretch'}}>
              <AppText role="heading" variant="display" align="center">
                {title}
              </AppText>
              <AppText color="secondary" align="center">
                {subtitle}
              </AppText>
            </Stack>
          </Stack>
          {children}
        </Content>
        <Stack>
          {links.map(routeName => (
            <AuthLink key={routeName} routeName={routeName} />
          ))}
        </Stack>
      </ScrollView>
    </Container>
  );
}
