import { Quicksand_500Medium } from '@expo-google-fonts/quicksand/500Medium';
import { Quicksand_600SemiBold } from '@expo-google-fonts/quicksand/600SemiBold';
import { Quicksand_700Bold } from '@expo-google-fonts/quicksand/700Bold';
import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { CallRoot } from '@/app/call/call-root';
import { MainRoot } from '@/app/main-root';
import type { FakePhone } from '@/dev/stand-ins/fake-phone';
import type { Services } from '@/services/create-services';

/** On a phone, `app.json` embeds these fonts. */
const FONTS = {
  Quicksand_500Medium,
  Quicksand_600SemiBold,
  Quicksand_700Bold,
  Rubik_400Regular,
  Rubik_500Medium,
  ...Ionicons.font,
};

/** Stacks the two React roots as Android stacks their activities. */
export function Preview({ phone, services }: { phone: FakePhone; services: Services }): ReactNode {
  const [areFontsLoaded] = useFonts(FONTS);
  const isCallScreenVisible = useStore(phone.telecom.store, (state) => state.isCallScreenVisible);
  if (!areFontsLoaded) return null;

  return (
    <>
      <div
        id="main-root"
        className="activity"
        style={{ visibility: isCallScreenVisible ? 'hidden' : 'visible' }}
      >
        <MainRoot services={services} />
      </div>
      {isCallScreenVisible && (
        <div id="call-root" className="activity">
          <CallRoot dependencies={services.device} />
        </div>
      )}
    </>
  );
}
