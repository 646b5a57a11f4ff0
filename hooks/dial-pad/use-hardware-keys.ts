import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useRef } from 'react';

import { usePreference } from '@/hooks/use-preference';
import { useServices } from '@/hooks/use-services';
import { callKeyStore } from '@/store/call-key.store';
import type { HardwareKeyEvent } from '@/types/telecom.types';

import { useDialPadKeys } from './use-dial-pad-keys';

/** Letters that arrive before the search field has the focus continue the same text. */
const LETTER_SEQUENCE_TIMEOUT_MS = 1500;

/**
 * Handles a physical keypad in the `main` root: a digit dials from any screen, a letter opens
 * Search, and the Call key calls the focused or typed number.
 * Mount it once, inside the `NavigationContainer`.
 */
export function useHardwareKeys(): void {
  const navigation = useContext(NavigationContainerRefContext);
  const { telecom } = useServices().device;
  const isOnboardingComplete = usePreference('isOnboardingComplete');
  const keys = useDialPadKeys();
  const letterSequence = useRef({ text: '', lastKeyAtMs: 0 });
  // A change of tab shows in the current route only after the next render.
  const isDialPadOpening = useRef(false);

  function isDialPadOpen(): boolean {
    const routeName = navigation?.getCurrentRoute()?.name;
    return isDialPadOpening.current || routeName === 'DialPad' || routeName === 'Dialer';
  }

  /** Clears the field, so that the Call key never dials digits that the user cannot see. */
  function openDialPad(): void {
    keys.clearNumber();
    isDialPadOpening.current = true;
    if (isOnboardingComplete) navigation?.navigate('Tabs', { screen: 'DialPad' }, { pop: true });
    else navigation?.navigate('Dialer', undefined, { pop: true });
  }

  function openSearch(letter: string): void {
    const { text: previousText, lastKeyAtMs } = letterSequence.current;
    const isContinued = Date.now() - lastKeyAtMs < LETTER_SEQUENCE_TIMEOUT_MS;
    const text = isContinued ? previousText + letter : letter;
    letterSequence.current = { text, lastKeyAtMs: Date.now() };
    navigation?.navigate('Tabs', { screen: 'Search', params: { text } }, { pop: true });
  }

  function handlePress(event: HardwareKeyEvent): void {
    const { target } = callKeyStore.getState();
    // A quick Call key after a digit must not reach a match of the earlier digits.
    if (event.type !== 'call' && isDialPadOpen()) callKeyStore.setState({ target: null });
    if (event.type === 'call' && target?.isScreenFocused() && !isDialPadOpening.current) {
      target.placeCall();
    } else if (event.type === 'letter') {
      if (isOnboardingComplete) openSearch(event.character);
    } else if (event.type === 'backspace') {
      if (isDialPadOpen()) keys.pressBackspace();
    } else {
      if (!isDialPadOpen()) openDialPad();
      if (event.type === 'digit') keys.pressKey(event.character);
      else keys.pressCall();
    }
  }

  function handleLongPress(event: HardwareKeyEvent): void {
    if (event.type === 'backspace') keys.clearNumber();
    if (event.type === 'digit') keys.longPressKey(event.character);
  }

  const handleKeyEvent = useEffectEvent((event: HardwareKeyEvent) => {
    if (event.root !== 'main' || !navigation?.isReady()) return;
    if (!event.isLongPress) handlePress(event);
    else if (isDialPadOpen()) handleLongPress(event);
  });

  useEffect(() => {
    const subscription = telecom.addListener('onHardwareKeyPressed', (event) =>
      handleKeyEvent(event),
    );
    return () => subscription.remove();
  }, [telecom]);

  useEffect(
    () =>
      navigation?.addListener('state', () => {
        isDialPadOpening.current = false;
      }),
    [navigation],
  );
}
