import PasswordResetScreen from '@screens/auth/PasswordResetScreen';
import RedeemInviteScreen from '@screens/auth/RedeemInviteScreen';
import SignInScreen from '@screens/auth/SignInScreen';
import SignUpScreen from '@screens/auth/SignUpScreen';
import StackNavigator from './StackNavigator';

const SCREENS = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  RedeemInvite: RedeemInviteScreen,
  PasswordReset: PasswordResetScreen,
};

const AuthNavigator = () => <StackNavigator screens={SCREENS} />;

export default AuthNavigator;
