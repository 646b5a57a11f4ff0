import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CallerAvatar } from '@/components/common/caller-avatar';
import { SourceBadge } from '@/components/common/source-badge';
import { Row } from '@/components/ui/row';
import { SPACING } from '@/config/theme';
import { useCallKeyTarget } from '@/hooks/use-call-key-target';
import { useTheme } from '@/hooks/use-theme';
import type { DialPadMatch } from '@/types/dial-pad.types';
import { getMatchLines, type MatchFormat } from '@/utils/dial-pad/match-lines';

interface MatchRowProps {
  match: DialPadMatch;
  /** The typed digits to highlight. */
  digits: string;
  format: MatchFormat;
  onPress(match: DialPadMatch): void;
  onCallKey?(match: DialPadMatch): void;
}

export const MatchRow = memo(function MatchRow({
  match,
  digits,
  format,
  onPress,
  onCallKey,
}: MatchRowProps): ReactNode {
  const { t } = format;
  const { isLargeText } = useTheme();
  const [title, subtitle] = getMatchLines(match, digits, format);
  const numberOfLines = isLargeText ? undefined : 1;
  // After another digit, the Call key dials the typed number again.
  const focusHandlers = useCallKeyTarget(onCallKey ? () => onCallKey(match) : null, digits);
  const badge = <SourceBadge source={match.source} />;

  return (
    <Row
      {...focusHandlers}
      aria-label={[title.text, subtitle.text, t(`common.sources.${match.source}`)].join(', ')}
      title={title.text}
      titleProps={{ highlights: title.highlights, numberOfLines }}
      subtitle={subtitle.text}
      subtitleProps={{ highlights: subtitle.highlights, numberOfLines }}
      leading={<CallerAvatar caller={match.caller} />}
      trailing={!isLargeText && badge}
      onPress={() => onPress(match)}
    >
      {isLargeText && <View style={styles.badgeLine}>{badge}</View>}
    </Row>
  );
});

const styles = StyleSheet.create({ badgeLine: { flexDirection: 'row', marginTop: SPACING.xs } });
