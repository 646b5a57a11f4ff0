import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/row';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { useDialPadState } from '@/hooks/dial-pad/use-dial-pad-state';
import {
  useEditOptions,
  usePartyOptions,
  type NumberOption,
} from '@/hooks/dial-pad/use-number-options';
import { isShortCode } from '@/utils/phone/service-code';

interface OptionRowsProps {
  options: NumberOption[];
  onOptionPress?(): void;
}

function OptionRows({ options, onOptionPress }: OptionRowsProps): ReactNode {
  return options.map(({ label, detail, icon, onPress }, index) => (
    <Row
      key={label}
      size="picker"
      title={label}
      subtitle={detail}
      icon={icon}
      aria-label={label}
      accessibilityHint={detail}
      hasDivider={index < options.length - 1}
      onPress={() => {
        onOptionPress?.();
        onPress();
      }}
    />
  ));
}

/** For a typed number that matches no one. An emergency number gets no offer but Call. */
export function PartyOptions(): ReactNode {
  const dialString = useDialPadState('dialString');
  const options = usePartyOptions(dialString);
  return !isShortCode(dialString) && <OptionRows options={options} />;
}

function AllNumberOptions({ onOptionPress }: { onOptionPress(): void }): ReactNode {
  const dialString = useDialPadState('dialString');
  const options = [...useEditOptions(dialString), ...usePartyOptions(dialString)];
  return <OptionRows options={options} onOptionPress={onOptionPress} />;
}

export const NumberOptionsSheet = memo(function NumberOptionsSheet(props: SheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...props} title={t('dialPad.options.title')}>
      <AllNumberOptions onOptionPress={props.onClose} />
    </Sheet>
  );
});
