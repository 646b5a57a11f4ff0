import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ButtonGroup } from '@/components/ui/button-group';
import { SPACING } from '@/config/theme';
import { useNumberActions } from '@/hooks/recents/use-number-actions';
import type { ResolvedCaller } from '@/types/caller-id.types';
import type { UiAction } from '@/types/ui.types';

interface NumberActionsProps {
  number: string;
  caller: ResolvedCaller | null;
  /** Called before each action. */
  onAction(): void;
  /** Ends the row of small buttons. */
  lastButton: ReactNode;
}

export function NumberActions({
  number,
  caller,
  onAction,
  lastButton,
}: NumberActionsProps): ReactNode {
  const actions = useNumberActions(number, caller);

  function getButtonProps(action: UiAction): UiAction {
    return {
      ...action,
      onPress() {
        onAction();
        action.onPress();
      },
    };
  }

  return (
    <View style={styles.actions}>
      <Button variant="call" {...getButtonProps(actions.call)} />
      <Button variant="outline" {...getButtonProps(actions.message)} />
      <Button variant="outline" {...getButtonProps(actions.contact)} />
      <ButtonGroup>
        <Button variant="text" size="small" {...getButtonProps(actions.copy)} />
        {actions.block && <Button variant="text" size="small" {...getButtonProps(actions.block)} />}
        {lastButton}
      </ButtonGroup>
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm } });
