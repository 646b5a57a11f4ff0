import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RoundButton, type RoundButtonProps } from '@/components/ui/round-button';
import { SIZES, SPACING } from '@/config/theme';
import { useCardActions } from '@/hooks/listing/use-card-actions';
import { useCallKeyTarget } from '@/hooks/use-call-key-target';
import { useComposeMessage } from '@/hooks/use-compose-message';
import { usePlaceCall } from '@/hooks/use-place-call';
import type { ContactCard } from '@/types/listing-detail.types';
import { findMessageNumber } from '@/utils/listing/contact-card';
import { toMapUrl, toWebsiteUrl } from '@/utils/listing/links';

interface QuickActionProps extends Pick<
  RoundButtonProps,
  'icon' | 'label' | 'variant' | 'onFocus' | 'onBlur'
> {
  /** The number, address or URL. Without one the action is left out. */
  target: string | null | undefined;
  onPress(target: string): void;
}

function QuickAction({ target, onPress, ...props }: QuickActionProps): ReactNode {
  if (!target) return null;
  return (
    <RoundButton
      isLabelVisible
      size="action"
      variant="tonal"
      {...props}
      onPress={() => onPress(target)}
      style={styles.action}
    />
  );
}

export function QuickActions({ card }: { card: ContactCard }): ReactNode {
  const { t } = useTranslation();
  const placeCall = usePlaceCall();
  const sendMessage = useComposeMessage();
  const { openMap, sendEmail, openWebsite } = useCardActions();
  const number = card.phones[0]?.number;
  const callNumber = (target: string): void => placeCall(target, card.listing);
  const focusHandlers = useCallKeyTarget(number ? () => callNumber(number) : null);

  return (
    <View style={styles.actions}>
      <QuickAction
        {...focusHandlers}
        icon="call"
        variant="call"
        label={t('common.call')}
        target={number}
        onPress={callNumber}
      />
      <QuickAction
        icon="chatbubble-outline"
        label={t('common.message')}
        target={findMessageNumber(card.phones)}
        onPress={sendMessage}
      />
      <QuickAction
        icon="map-outline"
        label={t('listing.map')}
        target={card.addresses.map((address) => toMapUrl(address, card.name)).find(Boolean)}
        onPress={openMap}
      />
      <QuickAction
        icon="mail-outline"
        label={t('listing.email')}
        target={card.emails[0]}
        onPress={sendEmail}
      />
      <QuickAction
        icon="globe-outline"
        label={t('listing.website')}
        target={card.websites.map(toWebsiteUrl).find(Boolean)}
        onPress={openWebsite}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'center',
    marginTop: SPACING.xs,
    marginHorizontal: -SPACING.sm,
  },
  action: { flexGrow: 1, maxWidth: SIZES.callControlColumn - SPACING.lg },
});
