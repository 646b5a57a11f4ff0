import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasNumber } from '@/hooks/dial-pad/use-dial-pad-state';
import { useRouteNumber } from '@/hooks/dial-pad/use-route-number';
import { useCommunityFilter } from '@/hooks/use-community-filter';
import { usePreference } from '@/hooks/use-preference';
import { useTheme } from '@/hooks/use-theme';

import { CompactControls } from './compact-controls';
import { HideableView } from './hideable-view';
import { IdlePanel } from './idle-panel';
import { TypedNumberField } from './number-field';
import { RegularControls } from './regular-controls';
import { SpeedDialOffer } from './speed-dial-offer';
import { TypingPanel } from './typing-panel';

/** The area above the keys. It keeps the chosen communities from one number to the next. */
function Panel({ defaultScope }: { defaultScope: 'selected' | 'all' }): ReactNode {
  const { colors, isCompact } = useTheme();
  const hasNumber = useHasNumber();
  const [height, setHeight] = useState(Infinity);
  const filter = useCommunityFilter(defaultScope);
  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.panel, (hasNumber || isCompact) && { borderColor: colors.divider }]}
    >
      <HideableView isHidden={hasNumber}>
        <IdlePanel />
      </HideableView>
      <TypingPanel isHidden={!hasNumber} filter={filter} height={height} />
    </View>
  );
}

interface DialPadProps {
  /** `numberField` is set in the compact layout, where it replaces the header's title. */
  renderHeader(numberField: ReactNode): ReactNode;
}

export function DialPad({ renderHeader }: DialPadProps): ReactNode {
  const { isCompact } = useTheme();
  const defaultScope = usePreference('searchAllCommunities') ? 'all' : 'selected';
  useRouteNumber();

  return (
    <>
      {renderHeader(isCompact ? <TypedNumberField /> : null)}
      <Panel key={defaultScope} defaultScope={defaultScope} />
      {isCompact ? <CompactControls /> : <RegularControls />}
      <SpeedDialOffer />
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: 'transparent',
  },
});
