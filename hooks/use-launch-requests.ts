import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { RootStackParamList } from '@/types/navigation.types';
import { runDetached } from '@/utils/report-error';

import { usePreference } from './use-preference';
import { useServices } from './use-services';

/** Opens the screen that a `tel:` link, a dial intent or a tapped notification asks for. */
export function useLaunchRequests(): void {
  const navigation = useNavigation();
  const { telecom, notifications } = useServices().device;
  const isOnboardingComplete = usePreference('isOnboardingComplete');

  function openTab(tab: RootStackParamList['Tabs']): void {
    if (isOnboardingComplete) navigation.navigate('Tabs', tab, { pop: true });
  }

  const openNotice = useEffectEvent((noticeId: string | null) =>
    openTab({ screen: 'Notices', params: { noticeId: noticeId ?? undefined } }),
  );

  const openRequestedScreen = useEffectEvent(async () => {
    const request = await telecom.consumeLaunchRequest();
    if (request === null) return;
    if (request.screen === 'missedCalls') {
      openTab({ screen: 'Recents', params: { filter: 'missed' } });
    } else if (isOnboardingComplete) {
      openTab({ screen: 'DialPad', params: { dialString: request.dialString } });
    } else {
      navigation.navigate('Dialer', { dialString: request.dialString });
    }
  });

  useEffect(
    () => notifications.addTapListener((noticeId) => openNotice(noticeId)),
    [notifications],
  );

  useEffect(() => {
    const handleRequest = (): void => runDetached('open requested screen', openRequestedScreen());
    const subscription = telecom.addListener('onLaunchRequested', handleRequest);
    handleRequest();
    return () => subscription.remove();
  }, [telecom]);
}
