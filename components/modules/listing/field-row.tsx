import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, type RowProps } from '@/components/ui/row';
import { useCardActions } from '@/hooks/listing/use-card-actions';

export interface FieldRowProps extends RowProps {
  /** What a long press copies. A row without `onPress` also copies it on a tap. */
  value: string;
}

export function FieldRow({ value, onPress, ...props }: FieldRowProps): ReactNode {
  const { t } = useTranslation();
  const { copyText } = useCardActions();
  const copyValue = (): void => copyText(value);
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
