import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { usePreference } from '@/hooks/use-preference';
import type { OnboardingParamList } from '@/types/onboarding.types';

import { CommunityPickerScreen } from './community-picker.screen';
import { DialerRoleScreen } from './dialer-role.screen';
import { FirstDownloadScreen } from './first-download.screen';
import { PermissionsScreen } from './permissions.screen';
import { WelcomeScreen } from './welcome.screen';

const Stack = createNativeStackNavigator<OnboardingParamList>();

export function OnboardingNavigator(): ReactNode {
  const hasCommunity = usePreference('communities').length > 0;
  return (
    <Stack.Navigator
      initialRouteName={hasCommunity ? 'FirstDownload' : 'Welcome'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="DialerRole" component={DialerRoleScreen} />
      <Stack.Screen name="Permissions" component={PermissionsScreen} />
      <Stack.Screen name="CommunityPicker" component={CommunityPickerScreen} />
      <Stack.Screen name="FirstDownload" component={FirstDownloadScreen} />
    </Stack.Navigator>
  );
}
