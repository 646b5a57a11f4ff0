import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakePhone } from '@/dev/stand-ins/fake-phone';
import type { TelecomRequest } from '@/dev/telecom/phone-state';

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

export function getRequestValues(phone: FakePhone, type: TelecomRequest['type']): string[] {
  const { requests } = phone.telecom.store.getState();
  return requests.filter((request) => request.type === type).map(({ value }) => value);
}
