import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, type RowProps } from '@/components/ui/row';
import { useCopyText } from '@/hooks/use-copy-text';
import { useHaptics } from '@/hooks/use-haptics';

export interface FieldRowProps extends RowProps {
  /** What a long press copies. A row without `onPress` also copies it on a tap. */
  value: string;
}

export function FieldRow({ value, onPress, ...props }: FieldRowProps): ReactNode {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const haptics = useHaptics();

  function copyValue(): void {
    haptics.playEffect('medium');
    copyText(value);
  }

  return (
    <Row
      size="detail"
      titleProps={{ weight: 600 }}
      accessibilityHint={t('listing.copyHint')}
      {...props}
      onPress={onPress ?? copyValue}
      onLongPress={copyValue}
    />
  );
}
