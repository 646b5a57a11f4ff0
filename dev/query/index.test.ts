import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createDataDirectory } from '@/dev/testing/data-directory';
import { createListing, encodeListings } from '@/dev/testing/test-directory';

const CASES = [
  [
    '{"type":"search","text":"cohen","kind":"residential"}',
    { listingIds: ['Cohen'], similarListingIds: ['Kohn'] },
  ],
  [
    '{"type":"search","text":"cohen","kind":"residential","businessType":null,"communityIds":["zurich"]}',
    { listingIds: [], similarListingIds: [] },
  ],
  ['not JSON', { error: expect.stringContaining('not valid JSON') }],
  ['{"type":"shout"}', { error: expect.stringContaining('type must be one of') }],
  ['{"type":"search","text":"cohen"}', { error: expect.stringContaining('kind') }],
  ['{"type":"dialPad","digits":"0142"}', { listingIds: ['Kohn'] }],
  ['{"type":"callerId","number":"(845) 555-0142","region":"US"}', { listingIds: ['Kohn'] }],
  ['{"type":"callerId","number":"","region":"US"}', { listingIds: [] }],
  [
    '{"type":"parseNumber","input":"02-555-0107","region":"IL"}',
    { e164: '+97225550107', dialString: '025550107' },
  ],
  ['{"type":"parseNumber","input":"*100#","region":"IL"}', { e164: null, dialString: '*100#' }],
];

function runQueryTool(directoryFile, input) {
  const inputDirectory = createDataDirectory();
  const community = { id: 'monsey', name: 'Monsey', region: 'New York', countryCode: 'US' };
  writeFileSync(join(inputDirectory, 'communities.json'), JSON.stringify([community]));
  writeFileSync(join(inputDirectory, 'monsey.ndjson'), directoryFile);
  return spawnSync('npm', ['run', '--silent', 'query', '--', inputDirectory], {
    input,
    encoding: 'utf8',
  });
}

describe('one session', () => {
  let outputLines;

  beforeAll(() => {
    const listings = [
      createListing({ id: 'Cohen' }),
      createListing({ id: 'Kohn', numbers: ['+18455550142'] }),
    ];
    const { stdout } = runQueryTool(
      encodeListings(listings),
      CASES.map(([line]) => line).join('\n'),
    );
    outputLines = stdout.trimEnd().split('\n');
  });

  test('prints one line for each request', () => {
    expect(outputLines).toHaveLength(CASES.length);
  });

  test.each(CASES.map((testCase, index) => [...testCase, index]))(
    'answers %s',
    (_, expectedResponse, index) => {
      expect(JSON.parse(outputLines[index])).toEqual({
        ...expectedResponse,
        durationMs: expect.any(Number),
      });
    },
  );
});

test('names an invalid directory file on stderr and exits with 1', () => {
  const result = runQueryTool('{"formatVersion":2}\n', '');

  expect(result).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/monsey\.ndjson.*formatVersion/),
  });
});
