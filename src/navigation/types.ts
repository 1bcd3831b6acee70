import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AreaParams } from './routes';

export type TabParams = {
  Feed: undefined;
  Discover: undefined;
  Wedding: undefined;
  Chats: undefined;
  Me: undefined;
};

export type AppParams = AreaParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export type SignInParams = {
  Welcome: undefined;
  EmailSignIn: undefined;
  EmailSignUp: undefined;
  PasswordReset: { email: string };
  PhoneSignIn: undefined;
  PublicInvitation: { token: string };
  PhoneCode: { phone: string };
};

export type ScreenProps<Name extends keyof AppParams> = NativeStackScreenProps<AppParams, Name>;
export type SignInScreenProps<Name extends keyof SignInParams> = NativeStackScreenProps<
  SignInParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParams {}
  }
}
