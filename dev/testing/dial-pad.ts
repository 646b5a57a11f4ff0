import { act, fireEvent, screen } from '@testing-library/react-native';

import { addNumberSources, type NumberSources } from './number-sources';
import { renderApp } from './render-app';
import type { TestApp, TestAppOptions } from './test-app';

export function renderDialPad(options: NumberSources & TestAppOptions = {}): Promise<TestApp> {
  return renderApp({ ...options, prepare: (app) => addNumberSources(app, options) });
}

export async function longPressControl(name: string): Promise<void> {
  const control = await screen.findByRole('button', { name });
  await act(async () => fireEvent(control, 'pressIn'));
  await act(async () => fireEvent(control, 'longPress'));
}

/** Finds each key by its label, because a role query also matches a field that shows the digit. */
export async function typeKeys(keys: string): Promise<void> {
  for (const key of keys) {
    const control = await screen.findByLabelText(key);
    await act(async () => fireEvent.press(control));
  }
}
