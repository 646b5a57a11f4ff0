import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Keypad } from '@/components/common/keypad';
import { DirectionView } from '@/components/ui/direction-view';
import { Gutter } from '@/components/ui/gutter';
import { SIZES, SPACING } from '@/config/theme';
import { useDialPadKeys } from '@/hooks/dial-pad/use-dial-pad-keys';
import { useHasNumber } from '@/hooks/dial-pad/use-dial-pad-state';
import { useAddToContacts } from '@/hooks/use-add-to-contacts';
import { useServices } from '@/hooks/use-services';

import { CallKey } from './call-key';
import { HideableView } from './hideable-view';
import { BackspaceKey, IconKey } from './icon-key';

function AddToContactsKey(): ReactNode {
  const { t } = useTranslation();
  const { dialPad } = useServices();
  const addToContacts = useAddToContacts();
  return (
    <IconKey
      icon="person-add-outline"
      label={t('dialPad.addToContacts')}
      onPress={() => addToContacts(dialPad.store.getState().dialString)}
      targetStyle={styles.cell}
    />
  );
}

/** Keeps its width while the field is empty, so that Call stays in the centre. */
function NumberActionCell({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.cell}>
      <HideableView isHidden={!useHasNumber()}>{children}</HideableView>
    </View>
  );
}

/** The keypad above a row with Add to contacts, Call and backspace. */
export const RegularControls = memo(function RegularControls(): ReactNode {
  const { pressKey, longPressKey } = useDialPadKeys();
  return (
    <Gutter gap={SPACING.sm} style={styles.controls}>
      <Keypad onKeyPress={pressKey} onKeyLongPress={longPressKey} />
      <DirectionView direction="ltr" style={styles.actions}>
        <NumberActionCell>
          <AddToContactsKey />
        </NumberActionCell>
        <CallKey style={styles.cell} />
        <NumberActionCell>
          <BackspaceKey targetStyle={styles.cell} />
        </NumberActionCell>
      </DirectionView>
    </Gutter>
  );
});

const styles = StyleSheet.create({
  controls: { paddingVertical: SPACING.md },
  actions: { flexDirection: 'row', gap: SPACING.sm, height: SIZES.keypadCallButton },
  cell: { flex: 1 },
});
