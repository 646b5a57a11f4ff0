import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS_MS, EASING, RADII, SCRIM, SPACING } from '@/config/theme';
import { useIsRootInFront } from '@/hooks/use-is-root-in-front';
import { useTheme } from '@/hooks/use-theme';

import { DirectionView } from './direction-view';
import { IsPaddedContext } from './gutter';
import { SheetContent, type SheetContentProps } from './sheet-content';
import { ThemeProvider } from './theme-provider';
import { useSheetPresentation } from './use-sheet-presentation';

const ENTER_ANIMATION = { duration: DURATIONS_MS.sheetEnter, easing: Easing.bezier(...EASING) };
const EXIT_ANIMATION = { duration: DURATIONS_MS.sheetExit, easing: Easing.bezier(...EASING) };

/** Drawn above an open sheet, whose window covers the overlays of the root. */
export const SheetOverlayContext = createContext<ReactNode>(null);

export interface SheetScreen {
  addListener(type: 'blur', listener: () => void): () => void;
}

/** The screen that a sheet belongs to. Leaving that screen closes the sheet. */
export const SheetScreenContext = createContext<SheetScreen | null>(null);

export interface SheetProps extends SheetContentProps {
  isOpen: boolean;
  /** Called on Back, on a tap outside and on a swipe down. It must set `isOpen` to false. */
  onClose(): void;
}

// The library's backdrop, background and handle take the focus but ignore keys, and speak English.

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={SCRIM.opacity}
      style={[props.style, styles.backdrop]}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        style,
        styles.background,
        { backgroundColor: colors.background, borderColor: colors.divider },
      ]}
    />
  );
}

function Handle(): ReactNode {
  return <View style={[styles.handle, { backgroundColor: useTheme().colors.outline }]} />;
}

function SheetPanel({ isOpen, onClose, ...contentProps }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
    else sheetRef.current?.close(EXIT_ANIMATION);
  }, [isOpen]);

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      topInset={insets.top + SPACING.xxl}
      animationConfigs={ENTER_ANIMATION}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onClose={isOpen ? onClose : undefined}
    >
      <SheetContent {...contentProps} />
    </BottomSheet>
  );
}

/**
 * A bottom sheet as tall as its content, which scrolls when it does not fit. It opens in a `Modal`,
 * because only a window of its own confines D-pad and screen reader focus.
 */
export function Sheet(props: SheetProps): ReactNode {
  const { i18n } = useTranslation();
  const overlay = useContext(SheetOverlayContext);
  const presentation = useSheetPresentation(props);
  const isRootInFront = useIsRootInFront();
  const screen = useContext(SheetScreenContext);
  const { isOpen, onClose } = props;
  useEffect(
    () => (isOpen ? screen?.addListener('blur', onClose) : undefined),
    [isOpen, onClose, screen],
  );
  if (!presentation || !isRootInFront) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={presentation.props.title}
      onRequestClose={props.onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <ThemeProvider>
          <DirectionView
            // Holds the initial focus, which would otherwise scroll to a control still off screen.
            tabIndex={-1}
            direction={i18n.dir()}
            style={[styles.fill, !props.isOpen && styles.inert]}
          >
            <IsPaddedContext value={false}>
              <SheetPanel key={presentation.key} {...presentation.props} isOpen={props.isOpen} />
            </IsPaddedContext>
            {props.isOpen && overlay}
          </DirectionView>
        </ThemeProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  backdrop: { backgroundColor: SCRIM.color },
  background: {
    pointerEvents: 'none',
    // In the dark theme only the border sets the sheet off from the scrim.
    borderWidth: 1,
    marginHorizontal: -1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: SPACING.md,
    borderRadius: RADII.pill,
  },
});
