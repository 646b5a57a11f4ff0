import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { CallButton } from '@/components/common/call-button';
import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Row } from '@/components/ui/row';
import { useCallKeyTarget } from '@/hooks/use-call-key-target';
import { useFormatNumber } from '@/hooks/use-format-number';
import { useLanguage } from '@/hooks/use-language';
import { usePlaceCall } from '@/hooks/use-place-call';
import { useTheme } from '@/hooks/use-theme';
import type { Contact } from '@/types/contact.types';
import type { Listing } from '@/types/directory.types';
import { getContactLines, getListingLines } from '@/utils/search/result-lines';
import type { SearchQuery } from '@/utils/text/search-query';

interface ResultRowProps {
  result: Listing | Contact;
  query: SearchQuery;
  matchedWords?: string[];
  hasDivider: boolean;
}

export const ResultRow = memo(function ResultRow({
  result,
  query,
  matchedWords,
  hasDivider,
}: ResultRowProps): ReactNode {
  const navigation = useNavigation();
  const placeCall = usePlaceCall();
  const context = { query, matchedWords, language: useLanguage(), formatNumber: useFormatNumber() };
  const numberOfLines = useTheme().isLargeText ? 2 : 1;

  const isListing = 'communityId' in result;
  const { name, details, number } = isListing
    ? getListingLines(result, context)
    : getContactLines(result, context);
  const [secondLine, thirdLine] = details;
  const callNumber = number ? () => placeCall(number, isListing ? result : undefined) : null;
  const focusHandlers = useCallKeyTarget(callNumber);

  function openDetail(): void {
    Keyboard.dismiss();
    navigation.navigate(
      'ListingDetail',
      isListing ? { listingId: result.id } : { contactId: result.id },
    );
  }

  return (
    <Row
      {...focusHandlers}
      size={thirdLine ? 'threeLine' : 'standard'}
      leading={
        <Avatar
          name={name.text}
          isBusiness={isListing && result.kind === 'business'}
          photoUri={isListing ? null : result.photoUri}
        />
      }
      title={name.text}
      titleProps={{ highlights: name.highlights, numberOfLines: numberOfLines + 1 }}
      subtitle={secondLine?.text}
      subtitleProps={{ highlights: secondLine?.highlights, numberOfLines }}
      action={callNumber && <CallButton name={name.text} onPress={callNumber} />}
      hasDivider={hasDivider}
      onPress={openDetail}
    >
      {thirdLine && (
        <AppText
          variant="caption"
          color="textSecondary"
          highlights={thirdLine.highlights}
          numberOfLines={numberOfLines}
        >
          {thirdLine.text}
        </AppText>
      )}
    </Row>
  );
});
