import type { ListedNumber } from '@/database/directory/number.queries';
import { groupBy } from '@/utils/group-by';

/**
 * Groups `listedNumbers` by match number, in their order. A group is sorted for caller ID:
 * selected communities first, then residential listings, then by id.
 */
export function rankListedNumbers(
  listedNumbers: readonly ListedNumber[],
  selectedCommunityIds: readonly string[],
): Map<string, ListedNumber[]> {
  const isSelected = ({ listing }: ListedNumber): boolean =>
    selectedCommunityIds.includes(listing.communityId);
  const isResidential = ({ listing }: ListedNumber): boolean => listing.kind === 'residential';
  const compareRanks = (first: ListedNumber, second: ListedNumber): number =>
    Number(isSelected(second)) - Number(isSelected(first)) ||
    Number(isResidential(second)) - Number(isResidential(first)) ||
    Number(first.listing.id > second.listing.id) - Number(first.listing.id < second.listing.id);

  const groups = groupBy(listedNumbers, ({ matchNumber }) => matchNumber);
  groups.forEach((group) => group.sort(compareRanks));
  return groups;
}
