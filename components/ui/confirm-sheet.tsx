import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/types/ui.types';

import { Button } from './button';
import { ButtonGroup } from './button-group';
import { Sheet, type SheetProps } from './sheet';

interface ConfirmSheetProps extends SheetProps {
  title: string;
  confirmLabel: string;
  confirmIcon?: IconName;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called before `onClose`. */
  onConfirm(): void;
}

export function ConfirmSheet({
  confirmLabel,
  isDestructive = false,
  confirmIcon = isDestructive ? 'trash-outline' : undefined,
  cancelLabel,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      {children}
      <ButtonGroup>
        <Button
          variant="outline"
          label={cancelLabel ?? t('common.cancel')}
          onPress={() => sheetProps.onClose()}
        />
        <Button
          variant={isDestructive ? 'danger' : 'filled'}
          icon={confirmIcon}
          label={confirmLabel}
          onPress={() => {
            onConfirm();
            sheetProps.onClose();
          }}
        />
      </ButtonGroup>
    </Sheet>
  );
}
