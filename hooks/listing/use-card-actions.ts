import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/use-language';
import { useRunAction } from '@/hooks/use-run-action';
import { useServices } from '@/hooks/use-services';
import type { ContactCard } from '@/types/listing-detail.types';
import { formatShareText } from '@/utils/listing/share-text';

/** Each action shows a toast if no installed app can take it. */
interface CardActions {
  sendEmail(address: string): void;
  openMap(mapUrl: string): void;
  openWebsite(websiteUrl: string): void;
  shareCard(card: ContactCard): void;
}

export function useCardActions(): CardActions {
  const { t } = useTranslation();
  const { externalApps } = useServices().device;
  const language = useLanguage();
  const runAction = useRunAction();

  function openApp(request: () => Promise<void>, failureMessage: string): void {
    void runAction('open external app', request, failureMessage);
  }

  return {
    sendEmail: (address) =>
      openApp(() => externalApps.composeEmail(address), t('listing.errors.noEmailApp')),
    openMap: (mapUrl) => openApp(() => externalApps.openUrl(mapUrl), t('listing.errors.noMapApp')),
    openWebsite: (websiteUrl) =>
      openApp(() => externalApps.openUrl(websiteUrl), t('listing.errors.noBrowser')),
    shareCard: (card) =>
      openApp(
        () => externalApps.shareText(card.name, formatShareText(card, language)),
        t('listing.errors.noSharingApp'),
      ),
  };
}
