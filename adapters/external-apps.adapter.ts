import * as MailComposer from 'expo-mail-composer';
import { sendSMSAsync } from 'expo-sms';
import { Linking, Share } from 'react-native';

import type { ExternalApps } from '@/types/device.types';

export function createExternalApps(): ExternalApps {
  return {
    async composeMessage(dialString, body = '') {
      await sendSMSAsync(dialString, body);
    },
    async composeEmail(address) {
      if (!(await MailComposer.isAvailableAsync())) throw new Error('no e-mail app is installed');
      await MailComposer.composeAsync({ recipients: [address] });
    },
    openUrl: (url) => Linking.openURL(url),
    async shareText(title, text) {
      await Share.share({ title, message: text });
    },
  };
}
