import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { DURATIONS_MS } from '@/config/theme';
import { createFakePhone } from '@/dev/stand-ins/fake-phone';
import { useToast } from '@/hooks/use-toast';
import '@/locales/i18n';

import { UiRoot } from './ui-root';

function Root({ children }) {
  return (
    <UiRoot name="main" dependencies={createFakePhone()}>
      {children}
    </UiRoot>
  );
}

function ToastButton({ action }) {
  const { showToast } = useToast();
  return <Button label="Show" onPress={() => showToast({ message: 'Saved', action })} />;
}

function SheetButton({ children }) {
  const [title, setTitle] = useState();
  return (
    <>
      <Button label="Open" onPress={() => setTitle('Question')} />
      <Sheet isOpen={!!title} title={title} onClose={() => setTitle(undefined)}>
        {children}
      </Sheet>
    </>
  );
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const pressBack = () => fireEvent(screen.getByLabelText('Question'), 'requestClose');
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a toast', () => {
  test('hides after its timeout', () => {
    render(<ToastButton />, { wrapper: Root });
    pressButton('Show');

    advanceTime(DURATIONS_MS.toastVisible);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('with an action stays longer', () => {
    render(<ToastButton action={{ label: 'Undo', onPress: jest.fn() }} />, { wrapper: Root });
    pressButton('Show');

    advanceTime(DURATIONS_MS.toastVisible);

    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });

  test('hides when its action runs', () => {
    const onPress = jest.fn();
    render(<ToastButton action={{ label: 'Undo', onPress }} />, { wrapper: Root });
    pressButton('Show');

    pressButton('Undo');

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('does not appear in the other root', () => {
    render(
      <View>
        <Root>
          <ToastButton />
        </Root>
        <View testID="call-root">
          <Root />
        </View>
      </View>,
    );

    pressButton('Show');

    expect(within(screen.getByTestId('call-root')).queryByRole('alert')).toBeNull();
  });

  test('hides when a sheet opens', () => {
    render(
      <>
        <ToastButton />
        <SheetButton />
      </>,
      { wrapper: Root },
    );
    pressButton('Show');

    pressButton('Open');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('appears in the window of an open sheet', () => {
    render(
      <SheetButton>
        <ToastButton />
      </SheetButton>,
      { wrapper: Root },
    );
    pressButton('Open');

    pressButton('Show');

    expect(screen.getByLabelText('Question')).toContainElement(screen.getByRole('alert'));
  });
});

describe('a sheet', () => {
  beforeEach(() => {
    render(<SheetButton />, { wrapper: Root });
    pressButton('Open');
  });

  test('closes on Back', () => {
    pressBack();
    advanceTime(DURATIONS_MS.sheetExit);

    expect(screen.queryByText('Question')).toBeNull();
  });

  test('keeps its content while it closes', () => {
    pressBack();

    expect(screen.getByText('Question')).toBeOnTheScreen();
  });

  test('stays when it reopens before it has closed', () => {
    pressBack();

    pressButton('Open');
    advanceTime(DURATIONS_MS.sheetExit);

    expect(screen.getByText('Question')).toBeOnTheScreen();
  });
});
