import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CallerAvatar } from '@/components/common/caller-avatar';
import { SourceBadge } from '@/components/common/source-badge';
import { Row } from '@/components/ui/row';
import { SPACING } from '@/config/theme';
import { useMatchLines } from '@/hooks/dial-pad/use-match-lines';
import { useTheme } from '@/hooks/use-theme';
import type { DialPadMatch } from '@/types/dial-pad.types';

interface MatchRowProps {
  match: DialPadMatch;
  /** The typed digits to highlight. */
  digits: string;
  onPress(match: DialPadMatch): void;
}

export const MatchRow = memo(function MatchRow({
  match,
  digits,
  onPress,
}: MatchRowProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const [title, subtitle] = useMatchLines(match, digits);
  const numberOfLines = isLargeText ? undefined : 1;
  const badge = <SourceBadge source={match.source} />;

  return (
    <Row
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
