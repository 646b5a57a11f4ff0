import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NumberPicker, type PickedNumber } from '@/components/modules/speed-dial/number-picker';
import { AppBar } from '@/components/ui/app-bar';
import { Screen } from '@/components/ui/screen';
import { useKeyboardHeight } from '@/components/ui/use-keyboard-height';
import { useSpeedDialActions } from '@/hooks/speed-dial/use-speed-dial';
import { useDeviceRegions } from '@/hooks/use-device-regions';
import { useLanguage } from '@/hooks/use-language';
import type { RootStackParamList } from '@/types/navigation.types';
import { getCallerName } from '@/utils/caller-name';
import { toDialString } from '@/utils/phone/dial-string';
import { formatNumber, isolateNumber } from '@/utils/phone/format-number';

export function SpeedDialPickerScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParamList, 'SpeedDialPicker'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const regions = useDeviceRegions();
  const keyboardHeight = useKeyboardHeight();
  const { assignKey } = useSpeedDialActions();
  const { digit } = route.params;

  async function handlePick({ number, caller }: PickedNumber): Promise<void> {
    const name = caller
      ? getCallerName(caller, language)
      : isolateNumber(formatNumber(number, regions));
    const isSaved = await assignKey(digit, toDialString(number, regions[0]) ?? number, name);
    if (isSaved && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen>
      <AppBar title={t('dialPad.speedDial.pickerTitle', { digit })} onBack={navigation.goBack} />
      <NumberPicker onPick={(picked) => void handlePick(picked)} />
      <View style={{ height: keyboardHeight }} />
    </Screen>
  );
}
