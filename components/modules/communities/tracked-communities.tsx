import type { ReactNode } from 'react';

import { SectionHeader } from '@/components/ui/section-header';
import type { CommunityEntry } from '@/types/updates.types';

import { AddCommunityButton } from './add-community-button';
import { CommunityRow } from './community-row';

interface TrackedCommunitiesProps {
  title: string;
  detail: string;
  entries: readonly CommunityEntry[];
  onRemove?(entry: CommunityEntry): void;
}

/** A section of communities that are, or should be, on the phone. Renders nothing without any. */
export function TrackedCommunities({
  title,
  detail,
  entries,
  onRemove,
}: TrackedCommunitiesProps): ReactNode {
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} detail={detail} />
      {entries.map((entry, index) => (
        <CommunityRow
          key={entry.community.id}
          entry={entry}
          installedAction={entry.isSelected ? undefined : <AddCommunityButton entry={entry} />}
          onRemove={onRemove && (() => onRemove(entry))}
          hasDivider={index < entries.length - 1}
        />
      ))}
    </>
  );
}
