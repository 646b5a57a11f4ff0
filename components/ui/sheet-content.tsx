import { BottomSheetFlatList, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/config/theme';

import { AppText } from './app-text';
import { Gutter } from './gutter';

/** Fills the tallest screen, so that the sheet opens to its final height. */
const INITIAL_ROW_COUNT = 20;

export interface SheetContentProps {
  title?: string;
  message?: string;
  children?: ReactNode;
  /** A list of any length below `children`. Only the rows near the screen are mounted. */
  rows?: ReactElement[];
}

function renderRow({ item }: ListRenderItemInfo<ReactElement>): ReactElement {
  return <Gutter>{item}</Gutter>;
}

export function SheetContent({ title, message, children, rows }: SheetContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const contentStyle = { paddingTop: SPACING.sm, paddingBottom: insets.bottom + SPACING.lg };
  const body = (
    <Gutter>
      {!!title && (
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      {!!message && (
        <AppText color="textSecondary" style={styles.message}>
          {message}
        </AppText>
      )}
      {children}
    </Gutter>
  );

  return rows ? (
    <BottomSheetFlatList
      data={rows}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
      // A D-pad cannot move to a row that is detached from its parent.
      removeClippedSubviews={false}
      ListHeaderComponent={body}
      contentContainerStyle={contentStyle}
    />
  ) : (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
      {body}
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: SPACING.sm },
  message: { marginBottom: SPACING.lg },
});
