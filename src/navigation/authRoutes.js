import {PasswordResetScreen} from '../screens/auth/PasswordResetScreen';
import {RegisterScreen} from '../screens/auth/RegisterScreen';
import {SetPasswordScreen} from '../screens/auth/SetPasswordScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';

export const authRoutes = {
  SignIn: SignInScreen,
  Register: RegisterScreen,
  SetPassword: SetPasswordScreen,
  ForgotPassword: PasswordResetScreen,
};
