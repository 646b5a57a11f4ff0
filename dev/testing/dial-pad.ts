import { act, fireEvent, screen } from '@testing-library/react-native';

import { addNumberSources, type NumberSources } from './number-sources';
import { renderApp } from './render-app';
import type { TestApp, TestAppOptions } from './test-app';

export function renderDialPad(options: NumberSources & TestAppOptions = {}): Promise<TestApp> {
  return renderApp({ ...options, prepare: (app) => addNumberSources(app, options) });
}

export async function pressControl(label: string | RegExp): Promise<void> {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(control));
}

export async function longPressControl(label: string | RegExp): Promise<void> {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent(control, 'longPress'));
}

export async function typeKeys(keys: string): Promise<void> {
  for (const key of keys) await pressControl(key);
}
