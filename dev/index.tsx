import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';

import { createBackend } from '@/adapters/backend.adapter';
import { createServices, type Services } from '@/services/create-services';

import { simulateNetwork } from './backend/simulate-network';
import { DevPanel } from './preview/dev-panel';
import { emulateFontScale } from './preview/font-scale';
import { forwardKeyboardToPhone } from './preview/hardware-keys';
import { Preview } from './preview/preview';
import { createPreviewPhone } from './preview/preview-phone';
import { emulateWindowMetrics } from './preview/window-metrics';
import type { FakePhone } from './stand-ins/fake-phone';
import { createWasmSqlite } from './stand-ins/wasm-sqlite';

declare global {
  /** For Playwright and the browser's console. */
  var phone: FakePhone;
  var services: Services;
}

const parameters = new URLSearchParams(location.search);
const apiUrl = parameters.get('api') ?? process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('set EXPO_PUBLIC_API_URL or the "api" query parameter');

// As on Android, where it is the default, this takes hidden tabs out of the focus order.
enableScreens();

const fontScale = Number(parameters.get('fontScale') ?? 1);
emulateWindowMetrics(fontScale);
if (fontScale !== 1) emulateFontScale(fontScale);

globalThis.phone = createPreviewPhone();
globalThis.services = createServices({
  ...phone,
  backend: simulateNetwork(createBackend(apiUrl), phone.network),
  keyValueStorage: AsyncStorage,
  sqlite: createWasmSqlite(),
});

forwardKeyboardToPhone(phone.telecom);
registerRootComponent(() => <Preview phone={phone} services={services} />);

if (parameters.get('panel') !== 'off') {
  // <body> is the phone's screen, so the panel is its sibling.
  const panel = document.documentElement.appendChild(document.createElement('aside'));
  createRoot(panel).render(<DevPanel phone={phone} services={services} />);
}
