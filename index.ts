import { registerRootComponent } from 'expo';
import { createElement, lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { defineBackgroundTask, scheduleBackgroundTask } from '@/adapters/background-task.adapter';
import { createCallDependencies } from '@/adapters/call-dependencies';
import type { Services } from '@/services/create-services';
import { runDetached } from '@/utils/report-error';

// Android starts this runtime for the app, for a call or for the background task. The dynamic
// imports let each evaluate only its own modules, so a call never waits for the rest of the app.

const callDependencies = createCallDependencies();
let sharedServices: Services | undefined;

async function loadServices(): Promise<Services> {
  const { createDependencies } = await import('@/adapters/dependencies');
  const { createServices } = await import('@/services/create-services');
  sharedServices ??= createServices(createDependencies(callDependencies));
  return sharedServices;
}

async function loadMainRoot(): Promise<ReactElement> {
  runDetached('schedule background task', scheduleBackgroundTask());
  const { MainRoot } = await import('@/app/main-root');
  return createElement(MainRoot, { services: await loadServices() });
}

async function loadCallRoot(): Promise<ReactElement> {
  const { CallRoot } = await import('@/app/call/call-root');
  return createElement(CallRoot, { dependencies: callDependencies });
}

function createLazyRoot(loadRoot: () => Promise<ReactElement>): ComponentType {
  const Root = lazy(async () => {
    const element = await loadRoot();
    return { default: () => element };
  });
  return function LazyRoot() {
    return createElement(Suspense, null, createElement(Root));
  };
}

defineBackgroundTask(async () => {
  const { runBackgroundTask } = await import('@/services/background-task');
  await runBackgroundTask(await loadServices());
});
registerRootComponent(createLazyRoot(loadMainRoot));
AppRegistry.registerComponent('call', () => createLazyRoot(loadCallRoot));
