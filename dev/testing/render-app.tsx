import { render, screen } from '@testing-library/react-native';

import { MainRoot } from '@/app/main-root';

import { createTestApp, type TestApp, type TestAppOptions } from './test-app';

interface RenderAppOptions extends TestAppOptions {
  /** Runs before the selected communities are installed and the app launches. */
  prepare?(app: TestApp): void | Promise<void>;
}

const renderedApps: TestApp[] = [];

/** Ends the work that outlives the screens, with its timers: undoable deletions and downloads. */
async function stopApp({ phone, services: { updates } }: TestApp): Promise<void> {
  phone.lifecycle.setForeground(false);
  const { downloads } = updates.store.getState();
  await updates.cancelDownloads(downloads.map(({ communityId }) => communityId));
}

afterEach(() => Promise.all(renderedApps.splice(0).map(stopApp)));

export async function renderMainRoot(app: TestApp): Promise<void> {
  renderedApps.push(app);
  render(<MainRoot services={app.services} />);
  await screen.findAllByRole('button');
}

/** Renders the `main` root, with the selected communities installed if the backend allows it. */
export async function renderApp({ prepare, ...options }: RenderAppOptions = {}): Promise<TestApp> {
  const app = await createTestApp(options);
  await prepare?.(app);
  await app.services.updates.runScheduledUpdate();
  await renderMainRoot(app);
  return app;
}
