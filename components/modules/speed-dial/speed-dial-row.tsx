import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { RoundButton } from '@/components/ui/round-button';
import { Row } from '@/components/ui/row';
import { SIZES, SPACING } from '@/config/theme';
import { useSpeedDialActions, type SpeedDialKey } from '@/hooks/speed-dial/use-speed-dial';
import { useFormatNumber } from '@/hooks/use-format-number';
import { useLanguage } from '@/hooks/use-language';
import { getCallerName } from '@/utils/caller-name';
import { isolateNumber } from '@/utils/phone/format-number';

import { KeyBadge } from './key-badge';

export function SpeedDialRow({ digit, dialString, caller }: SpeedDialKey): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const formatNumber = useFormatNumber();
  const { removeKey } = useSpeedDialActions();
  const number = dialString && isolateNumber(formatNumber(dialString));
  const name = caller && getCallerName(caller, language);
  const title = name ?? number ?? t('dialPad.speedDial.unassigned');

  return (
    <Row
      aria-label={t('dialPad.speedDial.rowLabel', { digit, description: title })}
      title={title}
      titleProps={dialString ? undefined : { weight: 600, color: 'textSecondary' }}
      subtitle={name && number ? number : undefined}
      leading={<KeyBadge digit={digit} isAssigned={dialString !== null} />}
      trailing={!dialString && <Icon name="add" size={SIZES.icon.large} style={styles.addIcon} />}
      action={
        dialString && (
          <RoundButton
            icon="close"
            variant="plain"
            label={t('dialPad.speedDial.remove', { digit })}
            onPress={() => void removeKey(digit, dialString)}
          />
        )
      }
      onPress={() => navigation.navigate('SpeedDialPicker', { digit })}
    />
  );
}

const styles = StyleSheet.create({ addIcon: { marginEnd: SPACING.md } });
