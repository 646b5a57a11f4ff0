import { render, screen } from '@testing-library/react-native';

import { MainRoot } from '@/app/main-root';

import { createTestApp, type TestApp, type TestAppOptions } from './test-app';

interface RenderAppOptions extends TestAppOptions {
  /** Runs before the selected communities are installed and the app launches. */
  prepare?(app: TestApp): void | Promise<void>;
}

/** Renders the `main` root, with the selected communities installed if the backend allows it. */
export async function renderApp({ prepare, ...options }: RenderAppOptions = {}): Promise<TestApp> {
  const app = await createTestApp(options);
  await prepare?.(app);
  await app.services.updates.runScheduledUpdate();
  render(<MainRoot services={app.services} />);
  await screen.findAllByRole('button');
  return app;
}
