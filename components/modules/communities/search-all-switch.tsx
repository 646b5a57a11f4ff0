import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/selection-rows';
import type { CommunityEntry } from '@/types/updates.types';
import { sumSizeBytes } from '@/utils/community/community-entries';
import { formatSize } from '@/utils/format-size';

interface SearchAllSwitchProps {
  /** Every community. */
  entries: readonly CommunityEntry[];
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  hasDivider?: boolean;
}

export function SearchAllSwitch({
  entries,
  hasDivider = false,
  ...props
}: SearchAllSwitchProps): ReactNode {
  const { t } = useTranslation();
  const size = formatSize(sumSizeBytes(entries), t);
  return (
    <SwitchRow
      {...props}
      title={t('communities.searchAll.title')}
      subtitle={t('communities.searchAll.subtitle', { count: entries.length, size })}
      hasDivider={hasDivider}
    />
  );
}
