import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CallerAvatar } from '@/components/common/caller-avatar';
import { RoundButton } from '@/components/ui/round-button';
import { Row } from '@/components/ui/row';
import { useFormatNumber } from '@/hooks/use-format-number';
import { useLanguage } from '@/hooks/use-language';
import { useNumberBlocking } from '@/hooks/use-number-blocking';
import type { ResolvedCaller } from '@/types/caller-id.types';
import { getCallerName } from '@/utils/caller-name';
import { isolateNumber } from '@/utils/phone/format-number';

interface BlockedNumberRowProps {
  number: string;
  caller: ResolvedCaller | null;
  hasDivider: boolean;
}

export function BlockedNumberRow({ number, caller, hasDivider }: BlockedNumberRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatNumber = useFormatNumber();
  const { toggleBlocked } = useNumberBlocking([number]);
  const formattedNumber = isolateNumber(formatNumber(number));
  const title = caller ? getCallerName(caller, language) : formattedNumber;

  return (
    <Row
      title={title}
      subtitle={caller ? formattedNumber : undefined}
      leading={<CallerAvatar caller={caller} hasSourceMarker />}
      hasDivider={hasDivider}
      action={
        <RoundButton
          icon="close"
          variant="surface"
          label={t('recents.blocking.unblockName', { name: title })}
          onPress={() => toggleBlocked()}
        />
      }
    />
  );
}
