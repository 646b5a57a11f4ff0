import type { TFunction } from 'i18next';

import type { ResolvedCaller } from '@/types/caller-id.types';
import type { DialPadMatch } from '@/types/dial-pad.types';
import type { Language } from '@/types/preferences.types';
import type { TextRange } from '@/types/ui.types';
import { getCallerName } from '@/utils/caller-name';
import { formatDayAndTime } from '@/utils/date/format-date';
import { joinDetails } from '@/utils/join-details';
import { findDigitHighlights } from '@/utils/phone/digit-highlights';
import { isolateNumber } from '@/utils/phone/format-number';
import { findKeypadHighlights } from '@/utils/text/highlight';

export interface MatchFormat {
  t: TFunction;
  language: Language;
  today: number;
  formatNumber(number: string): string;
}

interface MatchLine {
  text: string;
  highlights?: TextRange[];
}

/** A listing can match by its name in the other language; that name then shows why. */
function getSpelledName(caller: ResolvedCaller, language: Language, digits: string): MatchLine {
  const name = getCallerName(caller, language);
  const lines = [name, getCallerName(caller, language === 'he' ? 'en' : 'he')].map((text) => ({
    text,
    highlights: findKeypadHighlights(text, digits),
  }));
  return lines.find(({ highlights }) => highlights.length > 0) ?? { text: name };
}

function needsPhoneLabel(caller: ResolvedCaller): boolean {
  const { phones } = caller.source === 'contact' ? caller.contact : caller.listing;
  return phones.length > 1 && caller.phone.label !== 'other';
}

/** The title and the subtitle of a match's row, with `digits` highlighted. */
export function getMatchLines(
  match: DialPadMatch,
  digits: string,
  { t, language, today, formatNumber }: MatchFormat,
): [MatchLine, MatchLine] {
  const { caller, matchedBy, lastCalledAtMs } = match;
  const number = isolateNumber(formatNumber(match.number));
  const highlights = matchedBy === 'number' ? findDigitHighlights(number, digits) : [];

  if (!caller) {
    const time = lastCalledAtMs === null ? '' : formatDayAndTime(lastCalledAtMs, today, language);
    return [{ text: number, highlights }, { text: time }];
  }
  const title =
    matchedBy === 'name'
      ? getSpelledName(caller, language, digits)
      : { text: getCallerName(caller, language) };
  const label = needsPhoneLabel(caller) && t(`common.phoneLabels.${caller.phone.label}`);
  return [title, { text: joinDetails(number, label), highlights }];
}
