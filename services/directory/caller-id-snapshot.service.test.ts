import { readFileSync } from 'node:fs';

import { createFakePhone } from '@/dev/stand-ins/fake-phone';
import { createListing, createListings, createTestDirectory } from '@/dev/testing/test-directory';

import { createCallerIdSnapshotService } from './caller-id-snapshot.service';

function createSnapshotTest() {
  const testDirectory = createTestDirectory();
  const { files, telecom, lifecycle } = createFakePhone();
  const snapshot = createCallerIdSnapshotService({ ...testDirectory, files, telecom, lifecycle });
  const getText = () => telecom.snapshotStore.getState().text;
  const getRows = () =>
    getText()
      .split('\n')
      .slice(1, -1)
      .map((line) => line.split('\t'));
  const getNames = () => getRows().map((fields) => fields[3]);
  const installSpy = jest.spyOn(telecom, 'installCallerIdSnapshot');
  return {
    ...testDirectory,
    files,
    telecom,
    lifecycle,
    snapshot,
    getText,
    getRows,
    getNames,
    installSpy,
  };
}

async function exportOneListing() {
  const snapshotTest = createSnapshotTest();
  await snapshotTest.installListings([createListing({ id: 'Cohen', hebrewName: 'כהן' })]);
  await snapshotTest.snapshot.refreshSnapshot();
  snapshotTest.installSpy.mockClear();
  return snapshotTest;
}

test('the exporter writes fixtures/caller-id-snapshot.tsv, which the Kotlin tests read', async () => {
  const { installListings, preferences, snapshot, getText } = createSnapshotTest();
  const createFixture = (id, displayName, numbers, fields) =>
    createListing({ id, displayName, numbers, ...fields });
  await installListings([
    createFixture('rosenfeld', 'Rosenfeld, Dovid', ['+18455550142', '+18455550143'], {
      street: '14 Maple Lane',
      city: 'Monsey',
    }),
    createFixture('home-office', 'Rosenfeld Accounting', ['+18455550142'], { kind: 'business' }),
    createFixture('bakery', 'Golden\tCrust\r\nBakery', ['+18455550126'], {
      kind: 'business',
      city: 'Monsey',
    }),
    createFixture('dispatch', 'Emergency Dispatch', ['911'], { kind: 'business' }),
  ]);
  await installListings(
    [
      createFixture('vaknin', 'וקנין, אלחנן', ['+97225550188', '+972525550189'], {
        street: 'הרימון 12',
        city: 'ירושלים',
      }),
      createFixture('rescue', 'מוקד הצלה', ['1221'], { kind: 'business' }),
      createFixture('taxis', 'מוניות הדס', ['*2700'], { kind: 'business' }),
    ],
    { id: 'jerusalem', name: 'Jerusalem', countryCode: 'IL' },
  );
  await installListings(
    [
      createFixture('rozen', 'Rozen, Mendel', ['+3235550129', '+5491155550137'], {
        street: 'Belgiëlei 8',
        city: 'Antwerpen',
      }),
    ],
    { id: 'antwerp', name: 'Antwerp', countryCode: 'BE' },
  );
  await installListings(
    [
      createFixture('adler', 'Adler, Ari', ['+13235550129', '+18455550126'], {
        city: 'Los Angeles',
      }),
    ],
    { id: 'los-angeles', name: 'Los Angeles' },
  );
  await preferences.updatePreferences({ communities: ['monsey'] });

  await snapshot.refreshSnapshot();

  expect(getText()).toBe(readFileSync('fixtures/caller-id-snapshot.tsv', 'utf8'));
});

test('writes each number once and in key order across pages', async () => {
  const { installListings, snapshot, getRows } = createSnapshotTest();
  const families = createListings('Cohen', 1200);
  const lodgers = createListings('Lodger', 700).map((listing) => ({
    ...listing,
    phones: families[400].phones,
  }));
  await installListings([...lodgers, ...families]);

  await snapshot.refreshSnapshot();

  expect(getRows().map(([, number, listingId]) => [number, listingId])).toEqual(
    families.map(({ id, phones }) => [phones[0].e164, id]),
  );
});

test('does not export a snapshot that is current', async () => {
  const { snapshot, installSpy } = await exportOneListing();

  await snapshot.refreshSnapshot();

  expect(installSpy).not.toHaveBeenCalled();
});

test('simultaneous refreshes export once', async () => {
  const { installListings, snapshot, installSpy } = await exportOneListing();
  await installListings([createListing({ id: 'Weiss' })]);

  await Promise.all([snapshot.refreshSnapshot(), snapshot.refreshSnapshot()]);

  expect(installSpy).toHaveBeenCalledTimes(1);
});

test('drops the names of a removed community', async () => {
  const { directory, snapshot, getText } = await exportOneListing();
  await directory.removeCommunity('monsey');

  await snapshot.refreshSnapshot();

  expect(getText()).toBe('v1\ten\n');
});

test('starts again if an update commits during the export', async () => {
  const { installListings, setSqliteObserver, snapshot, getNames } = createSnapshotTest();
  await installListings(createListings('Old', 600));
  const newListings = createListings('New', 600);
  let install;
  setSqliteObserver(async ({ sql, runCall }) => {
    const result = await runCall();
    if (!install && sql.includes('FROM listing_number'))
      await (install = installListings(newListings));
    return result;
  });

  await snapshot.refreshSnapshot();

  expect(getNames()).toEqual(newListings.map(({ id }) => id));
});

test('ignores the temporary file of a killed export', async () => {
  const { files, installListings, snapshot, getNames } = await exportOneListing();
  await files.appendToFile(
    files.getFileUri('documents', 'caller-id-snapshot.tmp'),
    'v1\tstale\n84',
  );
  await installListings([createListing({ id: 'Weiss' })]);

  await snapshot.refreshSnapshot();

  expect(getNames()).toEqual(['Weiss']);
});

test('keeps the installed snapshot on a full disk', async () => {
  const { files, installListings, snapshot, getNames } = await exportOneListing();
  await installListings([createListing({ id: 'Weiss' })]);
  files.store.setState({ isDiskFull: true });

  await expect(snapshot.refreshSnapshot()).rejects.toThrow('ENOSPC');

  expect(getNames()).toEqual(['Cohen']);
});

test('deletes the temporary file if the telecom module refuses it', async () => {
  const { files, snapshot, installSpy } = createSnapshotTest();
  installSpy.mockRejectedValue(new Error('refused'));

  await expect(snapshot.refreshSnapshot()).rejects.toThrow('refused');

  expect(files.listFileUris()).toEqual([]);
});

test('the storage used includes the snapshot', async () => {
  const { installListings, listings, snapshot, getText } = createSnapshotTest();
  await installListings(createListings('כהן', 10));
  const databaseBytes = await listings.getStorageBytes();

  await snapshot.refreshSnapshot();

  expect(await listings.getStorageBytes()).toBe(databaseBytes + Buffer.byteLength(getText()));
});

describe('once started', () => {
  async function startWithOneListing() {
    const snapshotTest = await exportOneListing();
    snapshotTest.snapshot.start();
    await snapshotTest.snapshot.refreshSnapshot();
    return snapshotTest;
  }

  const waitForExport = (telecom) =>
    new Promise((resolve) => telecom.snapshotStore.subscribe(resolve));

  test('follows the language', async () => {
    const { preferences, telecom, getNames } = await startWithOneListing();

    await Promise.all([waitForExport(telecom), preferences.updatePreferences({ language: 'he' })]);

    expect(getNames()).toEqual(['כהן']);
  });

  test('gives a shared number to the community that becomes selected', async () => {
    const { installListings, preferences, telecom, getNames } = await startWithOneListing();
    await installListings([createListing({ id: 'Weiss' })], { id: 'lakewood' });

    await Promise.all([
      waitForExport(telecom),
      preferences.updatePreferences({ communities: ['lakewood'] }),
    ]);

    expect(getNames()).toEqual(['Weiss']);
  });

  test('repairs a corrupt snapshot on the return to the foreground', async () => {
    const { lifecycle, telecom, getText, getNames } = await startWithOneListing();
    lifecycle.setForeground(false);
    telecom.snapshotStore.setState({ text: getText().slice(0, -5) });

    lifecycle.setForeground(true);
    await waitForExport(telecom);

    expect(getNames()).toEqual(['Cohen']);
  });
});
