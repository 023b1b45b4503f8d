import {useNavigation} from '@react-navigation/native';
import {AppText} from '../ui/AppText';
import {Stack} from '../ui/Stack';
import {TextAction} from '../ui/TextAction';

const LINKS = {
  SignIn: {prompt: 'Have a password?', label: 'Sign in'},
  Register: {prompt: 'New to Tallyday?', label: 'Register your company'},
  SetPassword: {prompt: 'Have a code?', label: 'Set password'},
  ForgotPassword: {prompt: 'Need a new code?', label: 'Forgot password'},
};

/** Links to another signed-out screen. */
export function AuthLink({routeName}) {
  const navigation = useNavigation();
  const {prompt, label} = LINKS[routeName];
  return (
    <Stack isRow isWrapping justify="center">
      <AppText color="secondary">{prompt}</AppText>
      <TextAction
        label={label}
        onPress={() => navigation.navigate(routeName, undefined, {pop: true})}
      />
    </Stack>
  );
}
