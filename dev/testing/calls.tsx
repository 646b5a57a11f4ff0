import { act, render } from '@testing-library/react-native';

import { CallRoot } from '@/app/call/call-root';

import { createTestApp, type TestApp, type TestAppOptions } from './test-app';

/**
 * Renders the `call` root alone, as a phone does when a call starts the process. An earlier
 * launch has installed Monsey, exported its snapshot and configured the telecom module.
 */
export async function renderCallRoot(options?: TestAppOptions): Promise<TestApp> {
  const app = await createTestApp(options);
  const stopConfiguring = app.services.telecomConfiguration.start();
  await app.services.updates.runScheduledUpdate();
  stopConfiguring();
  render(<CallRoot dependencies={app.services.device} />);
  await runAndSettle(() => undefined);
  return app;
}

/** Runs `action`, and then every promise callback and render that it causes. */
export async function runAndSettle(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
  });
}
