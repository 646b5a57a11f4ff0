import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { KeyBadge } from '@/components/modules/speed-dial/key-badge';
import { SpeedDialRow } from '@/components/modules/speed-dial/speed-dial-row';
import { AppText } from '@/components/ui/app-text';
import { Gutter } from '@/components/ui/gutter';
import { Row } from '@/components/ui/row';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { SPACING } from '@/config/theme';
import { useSpeedDialKeys } from '@/hooks/speed-dial/use-speed-dial';

export function SpeedDialScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const keys = useSpeedDialKeys();

  return (
    <ScrollScreen title={t('dialPad.speedDial.title')} onBack={navigation.goBack}>
      <Gutter style={styles.explanation}>
        <AppText color="textSecondary">{t('dialPad.speedDial.explanation')}</AppText>
      </Gutter>
      <Row
        title={t('dialPad.speedDial.voicemail')}
        subtitle={t('dialPad.speedDial.voicemailDetail')}
        leading={<KeyBadge digit="1" isAssigned />}
      />
      {keys.map((key) => (
        <SpeedDialRow key={key.digit} {...key} />
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ explanation: { paddingBottom: SPACING.sm } });
