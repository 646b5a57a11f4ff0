import { act, fireEvent, screen } from '@testing-library/react-native';

import { addNumberSources, type NumberSources } from './number-sources';
import { pressControl } from './press-control';
import { renderApp } from './render-app';
import type { TestApp, TestAppOptions } from './test-app';

export function renderDialPad(options: NumberSources & TestAppOptions = {}): Promise<TestApp> {
  return renderApp({ ...options, prepare: (app) => addNumberSources(app, options) });
}

export async function longPressControl(name: string): Promise<void> {
  const control = await screen.findByRole('button', { name });
  await act(async () => fireEvent(control, 'longPress'));
}

export async function typeKeys(keys: string): Promise<void> {
  for (const key of keys) await pressControl(key);
}
