import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakePhone } from '@/dev/stand-ins/fake-phone';
import { runBackgroundTask } from '@/services/background-task';
import type { Services } from '@/services/create-services';

import { CallControls } from './call-controls';
import { resetPreviewPhone } from './preview-phone';
import { SystemControls } from './system-controls';

/** Plays everything outside the app: callers, Android's settings, notifications and other apps. */
export function DevPanel({ phone, services }: { phone: FakePhone; services: Services }): ReactNode {
  const { shownNotifications } = useStore(phone.notifications.store);
  const appRequest = useStore(phone.externalApps.store, (state) => state.requests.at(-1));
  const telecomRequest = useStore(phone.telecom.store, (state) => state.requests.at(-1));

  return (
    <>
      <CallControls telecom={phone.telecom} />
      <SystemControls phone={phone} />
      <fieldset>
        <legend>System</legend>
        <button onClick={() => runBackgroundTask(services)}>Run hourly task</button>
        <button onClick={resetPreviewPhone}>Reinstall app</button>
        {shownNotifications.map(({ noticeId, title }) => (
          <button
            key={noticeId}
            className="wide"
            onClick={() => phone.notifications.tapNotification(noticeId)}
          >
            Notification: {title}
          </button>
        ))}
        {appRequest && <code>{JSON.stringify(appRequest)}</code>}
        {telecomRequest && <code>{JSON.stringify(telecomRequest)}</code>}
      </fieldset>
    </>
  );
}
