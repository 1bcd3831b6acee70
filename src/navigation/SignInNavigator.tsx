import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';
import { extractInvitationToken } from '../domain/invitation/links';
import { PublicInvitationScreen } from '../screens/Invitation/PublicInvitationScreen';
import { EmailSignInScreen } from '../screens/SignIn/EmailSignInScreen';
import { EmailSignUpScreen } from '../screens/SignIn/EmailSignUpScreen';
import { PasswordResetScreen } from '../screens/SignIn/PasswordResetScreen';
import { PhoneCodeScreen } from '../screens/SignIn/PhoneCodeScreen';
import { PhoneSignInScreen } from '../screens/SignIn/PhoneSignInScreen';
import { WelcomeScreen } from '../screens/SignIn/WelcomeScreen';
import { navigationTheme } from './navigationTheme';
import type { SignInParams } from './types';

const Stack = createNativeStackNavigator<SignInParams>();

/** An invitation link opens without an account. Any other link waits until after sign-in. */
export function SignInNavigator({ url }: { url: string | null }): ReactElement {
  const navigation = useNavigationContainerRef<SignInParams>();
  const [isReady, setIsReady] = useState(false);
  const token = url && extractInvitationToken(url);

  useEffect(() => {
    if (isReady && token) {
      navigation.navigate('PublicInvitation', { token });
    }
  }, [navigation, isReady, token]);

  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setIsReady(true)}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="PhoneSignIn" component={PhoneSignInScreen} />
        <Stack.Screen name="PhoneCode" component={PhoneCodeScreen} />
        <Stack.Screen name="EmailSignIn" component={EmailSignInScreen} />
        <Stack.Screen name="EmailSignUp" component={EmailSignUpScreen} />
        <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
        <Stack.Screen name="PublicInvitation" component={PublicInvitationScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
