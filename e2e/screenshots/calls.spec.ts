import { pressButton } from '@/e2e/support/press-button';
import { test } from '@/e2e/support/screenshot-test';

function ringInstead(page, number) {
  return page.evaluate((callerNumber) => {
    phone.telecom.hangUpRemotely();
    phone.telecom.ring(callerNumber);
  }, number);
}

test('incoming calls', async ({ page, openApp, captureScreen, t }) => {
  await openApp();
  const callers = {
    listing: '+18455550142',
    contact: '+18455550147',
    photo: '+13475550172',
    unknown: '+19175550149',
    foreign: '+442079460958',
    withheld: null,
    'two-line-name': '+18455550102',
  };
  for (const [name, number] of Object.entries(callers)) {
    await ringInstead(page, number);
    await captureScreen(`incoming-${name}`);
  }

  await pressButton(page, t('call.reply.title'));
  await captureScreen('incoming-reply-sheet');

  await ringInstead(page, callers.contact);
  await pressButton(page, t('call.actions.answer'));
  await page.evaluate(() => phone.telecom.ring('+18455550142'));
  await captureScreen('incoming-waiting');
});

test('one call', async ({ page, openApp, captureScreen, t }) => {
  await openApp();
  await page.evaluate(() => {
    phone.telecom.setSimCount(2);
    return phone.telecom.placeCall('+18455550126;2104#');
  });
  await captureScreen('in-call-sim-choice');
  await page.getByRole('button', { name: 'Personal' }).click();
  await captureScreen('in-call-dialling');

  await page.evaluate(() => phone.telecom.answerRemotely());
  await captureScreen('in-call-wait-prompt');
  await pressButton(page, t('call.postDial.skip'));
  await captureScreen('in-call-active');

  await pressButton(page, t('call.actions.mute'));
  await pressButton(page, t('call.audio.routes.speaker'));
  await captureScreen('in-call-muted-speaker');

  await pressButton(page, t('call.actions.keypad'));
  for (const digit of '2104#') await pressButton(page, digit);
  await captureScreen('in-call-keypad');
  await pressButton(page, t('call.actions.hideKeypad'));

  await pressButton(page, t('call.actions.hold'));
  await captureScreen('in-call-held');

  await page.evaluate(() => phone.telecom.setAudioAccessories(['bluetooth']));
  await pressButton(page, t('call.audio.routes.bluetooth'));
  await captureScreen('in-call-audio-routes');

  await page.evaluate(() => phone.telecom.hangUpRemotely());
  await captureScreen('in-call-ended');

  await page.evaluate(async () => {
    await phone.telecom.placeCall('+18455550142');
    phone.telecom.failCall('busy');
  });
  await captureScreen('in-call-failed');
});

test('two calls', async ({ page, openApp, captureScreen, t }) => {
  await openApp();
  await ringInstead(page, '+18455550142');
  await pressButton(page, t('call.actions.answer'));

  await page.evaluate(() => phone.telecom.store.setState({ isLocked: true }));
  await pressButton(page, t('call.actions.addCall'));
  await captureScreen('two-calls-locked');

  await page.evaluate(() => phone.telecom.store.setState({ isLocked: false }));
  await pressButton(page, t('call.actions.addCall'));
  await captureScreen('two-calls-return-bar');

  await page.evaluate(async () => {
    await phone.telecom.placeCall('+18455550147');
    phone.telecom.answerRemotely();
  });
  await captureScreen('two-calls-second-call');

  await pressButton(page, t('call.actions.merge'));
  await captureScreen('two-calls-merged');
  await pressButton(page, t('call.actions.manage'));
  await captureScreen('two-calls-participants');
});

test('a call after a rendering error', async ({ page, openApp, captureScreen, t }) => {
  await openApp();
  // The call root subscribes to this event inside its error boundary.
  await page.evaluate(() => {
    const { addListener } = phone.telecom;
    phone.telecom.addListener = (eventName, listener) => {
      if (eventName === 'onRootResumed') throw new Error(`unsupported event ${eventName}`);
      return addListener(eventName, listener);
    };
  });

  await ringInstead(page, '+18455550142');
  await page.getByRole('button', { name: t('call.actions.showAllControls') }).waitFor();
  await captureScreen('fallback-incoming');

  await pressButton(page, t('call.actions.answer'));
  await captureScreen('fallback-in-call');

  await page.evaluate(() => phone.telecom.hangUpRemotely());
  await captureScreen('fallback-ended');
});

test('a call in landscape', async ({ page, openApp, captureScreen, t }) => {
  await page.setViewportSize({ width: 720, height: 360 });
  await openApp();
  await ringInstead(page, '+18455550142');
  await captureScreen('landscape-incoming');

  await pressButton(page, t('call.actions.answer'));
  await captureScreen('landscape-in-call');
});
