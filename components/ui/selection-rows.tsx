import type { ReactNode } from 'react';

import { Row, type RowProps } from './row';
import { CheckboxMark, RadioMark, SwitchMark } from './selection-marks';

interface ToggleRowProps extends Omit<RowProps, 'onPress'> {
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function SwitchRow({ isChecked, onChange, ...props }: ToggleRowProps): ReactNode {
  return (
    <Row
      {...props}
      role="switch"
      aria-checked={isChecked}
      haptic="selection"
      trailing={<SwitchMark isChecked={isChecked} />}
      onPress={() => onChange(!isChecked)}
    />
  );
}

export function CheckboxRow({ isChecked, onChange, ...props }: ToggleRowProps): ReactNode {
  return (
    <Row
      size="picker"
      {...props}
      role="checkbox"
      aria-checked={isChecked}
      haptic="selection"
      leading={<CheckboxMark isChecked={isChecked} />}
      onPress={() => onChange(!isChecked)}
    />
  );
}

export function RadioRow({ isChecked, ...props }: RowProps & { isChecked: boolean }): ReactNode {
  return (
    <Row
      {...props}
      role="radio"
      aria-checked={isChecked}
      haptic="selection"
      leading={<RadioMark isChecked={isChecked} />}
    />
  );
}
