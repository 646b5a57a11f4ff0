import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DirectoryFailureBanner } from '@/components/modules/dial-pad/directory-failure-banner';
import { MatchRow } from '@/components/modules/dial-pad/match-row';
import { EmptyState } from '@/components/ui/empty-state';
import { Gutter } from '@/components/ui/gutter';
import { IconCircle } from '@/components/ui/icon-circle';
import { Row } from '@/components/ui/row';
import { SearchField } from '@/components/ui/search-field';
import { MAX_QUERY_LENGTH } from '@/config/directory-limits';
import { SPACING } from '@/config/theme';
import { useMatchFormat } from '@/hooks/dial-pad/use-match-format';
import { useNumberSearch } from '@/hooks/speed-dial/use-number-search';
import type { DialPadMatch } from '@/types/dial-pad.types';
import { extractDigits, toDialString } from '@/utils/phone/dial-string';
import { isolateNumber } from '@/utils/phone/format-number';

export type PickedNumber = Pick<DialPadMatch, 'number' | 'caller'>;

/** Picks a phone of a contact or a listing, or a typed number. */
export function NumberPicker({ onPick }: { onPick(picked: PickedNumber): void }): ReactNode {
  const { t } = useTranslation();
  const format = useMatchFormat();
  const [text, setText] = useState('');
  const { data } = useNumberSearch(text);
  const typedNumber = /\p{L}/u.test(text) ? null : toDialString(text);
  const digits = extractDigits(typedNumber ?? '');
  const emptyState = text.trim() === '' ? 'pickerIdle' : 'pickerEmpty';

  return (
    <>
      <Gutter gap={SPACING.sm} style={styles.field}>
        <SearchField
          label={t('dialPad.speedDial.pickerField')}
          placeholder={t('dialPad.speedDial.pickerField')}
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
        {data?.hasDirectoryFailed && <DirectoryFailureBanner />}
      </Gutter>
      {!!typedNumber && (
        <Row
          aria-label={t('dialPad.speedDial.useNumber')}
          title={isolateNumber(format.formatNumber(typedNumber))}
          subtitle={t('dialPad.speedDial.useNumber')}
          leading={<IconCircle icon="keypad" />}
          onPress={() => onPick({ number: typedNumber, caller: null })}
        />
      )}
      {data?.matches.length === 0 && !typedNumber ? (
        <EmptyState
          icon="search-outline"
          title={t(`dialPad.speedDial.${emptyState}Title`)}
          message={t(`dialPad.speedDial.${emptyState}Message`)}
        />
      ) : (
        <FlashList
          data={data?.matches}
          keyExtractor={(match) => match.key}
          renderItem={({ item }) => (
            <MatchRow match={item} digits={digits} format={format} onPress={onPick} />
          )}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { paddingVertical: SPACING.sm } });
