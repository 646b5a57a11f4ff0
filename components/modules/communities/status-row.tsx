import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Gutter } from '@/components/ui/gutter';
import { Row, type RowProps } from '@/components/ui/row';
import { SIZES, SPACING } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

interface StatusRowProps extends RowProps {
  /** An explanation that is too long to stand beside `action`. */
  note?: ReactNode;
  /** An icon does not grow with the text, so it stays at the end of the row. */
  isIconAction?: boolean;
}

function getTextInset({ leading, icon }: RowProps): number {
  if (leading) return SIZES.avatar.list + SPACING.md;
  return icon ? SIZES.icon.large + SPACING.lg : 0;
}

/** A row with a full-width note below it. With large text, its action moves below it too. */
export function StatusRow({
  note,
  action,
  isIconAction = false,
  hasDivider = true,
  ...props
}: StatusRowProps): ReactNode {
  const { isLargeText } = useTheme();
  const isActionBelow = isLargeText && !!action && !isIconAction;
  return (
    <View>
      <Row {...props} action={!isActionBelow && action} hasDivider={false} />
      <Gutter style={{ marginStart: getTextInset(props) }}>
        {!!note && <View style={styles.note}>{note}</View>}
        {isActionBelow && <View style={styles.action}>{action}</View>}
        {hasDivider && <Divider />}
      </Gutter>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: SPACING.xs, marginTop: -SPACING.xs, paddingBottom: SPACING.md },
  action: { alignItems: 'flex-start', paddingBottom: SPACING.sm },
});
