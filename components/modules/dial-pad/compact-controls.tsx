import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Keypad } from '@/components/common/keypad';
import { DirectionView } from '@/components/ui/direction-view';
import { SPACING } from '@/config/theme';
import { useDialPadKeys } from '@/hooks/dial-pad/use-dial-pad-keys';
import { useTheme } from '@/hooks/use-theme';

import { CallKey } from './call-key';
import { BackspaceKey, IconKey } from './icon-key';

/**
 * The keypad beside a column with backspace, Hide keypad and Call. With the keypad hidden, the
 * same three keys form a row, so the toggle keeps the D-pad focus.
 */
export const CompactControls = memo(function CompactControls(): ReactNode {
  const { t } = useTranslation();
  const { gutter } = useTheme();
  const { pressKey, longPressKey } = useDialPadKeys();
  const [isKeypadVisible, setIsKeypadVisible] = useState(true);
  const iconKeyStyle = !isKeypadVisible && styles.fill;

  return (
    <DirectionView direction="ltr" style={[styles.controls, { paddingHorizontal: gutter }]}>
      {isKeypadVisible && (
        <View style={styles.keypad}>
          <Keypad onKeyPress={pressKey} onKeyLongPress={longPressKey} />
        </View>
      )}
      <View style={[styles.actions, !isKeypadVisible && styles.actionRow]}>
        <BackspaceKey targetStyle={iconKeyStyle} />
        <IconKey
          icon={isKeypadVisible ? 'chevron-down' : 'chevron-up'}
          label={t(isKeypadVisible ? 'dialPad.hidePad' : 'dialPad.showPad')}
          onPress={() => setIsKeypadVisible(!isKeypadVisible)}
          targetStyle={iconKeyStyle}
        />
        <CallKey isTall={isKeypadVisible} style={styles.fill} />
      </View>
    </DirectionView>
  );
});

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: SPACING.xs, paddingVertical: SPACING.sm },
  keypad: { flex: 3 },
  actions: { flex: 1, gap: SPACING.xs },
  actionRow: { flexDirection: 'row' },
  fill: { flex: 1 },
});
