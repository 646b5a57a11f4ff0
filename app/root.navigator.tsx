import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';

import { useHardwareKeys } from '@/hooks/dial-pad/use-hardware-keys';
import { useDirection } from '@/hooks/use-direction';
import { useLaunchRequests } from '@/hooks/use-launch-requests';
import { usePreference } from '@/hooks/use-preference';
import { useTheme } from '@/hooks/use-theme';
import type { RootStackParamList } from '@/types/navigation.types';

import { EmergencyScreen } from './listing/emergency.screen';
import { ListingDetailScreen } from './listing/listing-detail.screen';
import { DialerScreen } from './onboarding/dialer.screen';
import { OnboardingNavigator } from './onboarding/onboarding.navigator';
import { BlockedNumbersScreen } from './preferences/blocked-numbers.screen';
import { CommunitiesScreen } from './preferences/communities.screen';
import { PreferencesScreen } from './preferences/preferences.screen';
import { SpeedDialPickerScreen } from './preferences/speed-dial-picker.screen';
import { SpeedDialScreen } from './preferences/speed-dial.screen';
import { renderScreenLayout } from './screen-layout';
import { TabsNavigator } from './tabs/tabs.navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Navigates on events from outside the screens. Mount it only once the navigator is ready. */
function SystemEventListener(): ReactNode {
  useLaunchRequests();
  useHardwareKeys();
  return null;
}

export function RootNavigator(): ReactNode {
  const { background } = useTheme().colors;
  const direction = useDirection();
  const isOnboardingComplete = usePreference('isOnboardingComplete');
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      direction={direction}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
        {isOnboardingComplete ? (
          <Stack.Screen name="Tabs" component={TabsNavigator} />
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingNavigator} />
        )}
        <Stack.Screen name="Emergency" component={EmergencyScreen} />
        <Stack.Screen name="Dialer" component={DialerScreen} />
        <Stack.Screen name="ListingDetail" component={ListingDetailScreen} />
        <Stack.Screen name="Preferences" component={PreferencesScreen} />
        <Stack.Screen name="Communities" component={CommunitiesScreen} />
        <Stack.Screen name="BlockedNumbers" component={BlockedNumbersScreen} />
        <Stack.Screen name="SpeedDial" component={SpeedDialScreen} />
        <Stack.Screen name="SpeedDialPicker" component={SpeedDialPickerScreen} />
      </Stack.Navigator>
      {isReady && <SystemEventListener />}
    </NavigationContainer>
  );
}
