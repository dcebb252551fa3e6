import type {StackScreenProps} from '@react-navigation/stack';
import type {SignUp} from '../../api/accounts';

export type AuthRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  ConfirmSignUp: SignUp;
  AcceptInvite: {email: string};
  ForgotPassword: {email: string};
  ResetPassword: {email: string};
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = StackScreenProps<
  AuthRoutes,
  Name
>;
