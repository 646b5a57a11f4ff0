import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DialPad } from '@/components/modules/dial-pad/dial-pad';
import { AppBar } from '@/components/ui/app-bar';
import { Screen } from '@/components/ui/screen';

/** The dial pad outside the tabs, so that a call can be placed before onboarding ends. */
export function DialerScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <DialPad
        renderHeader={(numberField) => (
          <AppBar
            title={numberField ? undefined : t('common.tabs.dialPad')}
            trailing={numberField && <View style={styles.field}>{numberField}</View>}
            onBack={navigation.goBack}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
