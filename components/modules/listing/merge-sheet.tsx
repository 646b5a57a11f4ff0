import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SourceBadge } from '@/components/common/source-badge';
import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { ButtonGroup } from '@/components/ui/button-group';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { SectionHeader } from '@/components/ui/section-header';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/config/theme';
import { useFormatNumber } from '@/hooks/use-format-number';
import { useTheme } from '@/hooks/use-theme';
import type { Contact, ContactFields } from '@/types/contact.types';
import type { ExportConflict } from '@/types/listing-detail.types';
import type { IconName } from '@/types/ui.types';
import { isolateNumber } from '@/utils/phone/format-number';

interface Addition {
  icon: IconName;
  label: string;
}

function listAdditions(fields: ContactFields, t: TFunction): Addition[] {
  const hasEmail = fields.emails.length > 0;
  const hasWebsite = fields.websites.length > 0;
  const additions: Addition[] = [];
  if (fields.phones.length > 0) {
    const label = t('listing.export.phones', { count: fields.phones.length });
    additions.push({ icon: 'call-outline', label });
  }
  if (fields.addresses.length > 0) {
    additions.push({ icon: 'location-outline', label: t('listing.address') });
  }
  if (hasEmail) {
    const label = t(hasWebsite ? 'listing.export.emailAndWebsite' : 'listing.email');
    additions.push({ icon: 'mail-outline', label });
  } else if (hasWebsite) {
    additions.push({ icon: 'globe-outline', label: t('listing.website') });
  }
  return additions;
}

function ExistingContact({
  conflict: { contact, phone },
}: {
  conflict: ExportConflict;
}): ReactNode {
  const formatNumber = useFormatNumber();
  const { isCompact, isLargeText } = useTheme();
  return (
    <Card hasRows>
      <Row
        size="threeLine"
        leading={<Avatar name={contact.name} photoUri={contact.photoUri} />}
        title={contact.name}
        subtitle={isolateNumber(formatNumber(phone.number))}
        trailing={!isCompact && !isLargeText && <SourceBadge source="contact" />}
        hasDivider={false}
      />
    </Card>
  );
}

function AdditionList({ additions }: { additions: Addition[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader
        title={t('listing.export.additions')}
        detail={t('listing.export.nothingReplaced')}
      />
      {additions.map(({ icon, label }) => (
        <View key={icon} style={styles.addition}>
          <Icon name={icon} color="textSecondary" />
          <AppText weight={600}>{label}</AppText>
        </View>
      ))}
    </>
  );
}

interface MergeSheetProps {
  listingName: string;
  /** Null closes the sheet. */
  conflict: ExportConflict | null;
  onMerge(contact: Contact): void;
  onClose(): void;
}

export function MergeSheet({
  listingName,
  conflict,
  onMerge,
  onClose,
}: MergeSheetProps): ReactNode {
  const { t } = useTranslation();
  if (!conflict) return <Sheet isOpen={false} onClose={onClose} />;

  const { contact, missingFields } = conflict;
  const additions = listAdditions(missingFields, t);
  const canMerge = additions.length > 0;
  const questionKey = contact.name === listingName ? 'sameNameMessage' : 'otherNameMessage';

  function confirmMerge(): void {
    onMerge(contact);
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('listing.export.conflictTitle')}
      message={t(`listing.export.${canMerge ? questionKey : 'completeMessage'}`)}
    >
      <View style={styles.summary}>
        <ExistingContact conflict={conflict} />
        {canMerge && <AdditionList additions={additions} />}
      </View>
      <ButtonGroup>
        <Button
          variant={canMerge ? 'outline' : 'filled'}
          label={t(canMerge ? 'common.cancel' : 'common.done')}
          onPress={onClose}
        />
        {canMerge && <Button label={t('listing.export.merge')} onPress={confirmMerge} />}
      </ButtonGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: SPACING.xl },
  addition: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
