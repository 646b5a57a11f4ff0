import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';

import { createBackend } from './backend.adapter';

const MONSEY = {
  id: 'monsey',
  name: 'Monsey',
  region: 'North America',
  countryCode: 'US',
  dataVersion: 1,
  listingCount: 2,
  sizeBytes: 700,
  sha256: 'a'.repeat(64),
};
const NOTICE = {
  id: 'blood-drive',
  communityId: 'monsey',
  kind: 'event',
  title: 'Blood drive',
  body: '',
  publishedAt: '2027-01-09T11:02:31.123456Z',
  startsAt: '2027-01-17T10:00:00-05:00',
};
const FILE_TEXT = '{"displayName":"דוד רוזנפלד"}\n'.repeat(5_000);

let server;

async function stopServer() {
  server.closeAllConnections();
  await new Promise((resolve) => server.close(resolve));
}

afterEach(stopServer);

async function startServer(handleRequest, timeoutMs) {
  const requestUrls = [];
  server = createServer((request, response) => {
    requestUrls.push(request.url);
    handleRequest(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const backend = createBackend(`http://127.0.0.1:${server.address().port}/api/`, timeoutMs);
  return { backend, requestUrls };
}

function respondWith(status, contentType, body) {
  return (response) => response.writeHead(status, { 'Content-Type': contentType }).end(body);
}

function respondWithJson(value) {
  return respondWith(200, 'application/json', JSON.stringify(value));
}

async function downloadText(backend, { signal = new AbortController().signal, onChunk } = {}) {
  const chunks = [];
  await backend.downloadDirectory('monsey', {
    signal,
    async onChunk(chunk) {
      chunks.push(chunk);
      onChunk?.();
    },
  });
  return new Blob(chunks).text();
}

test('lists communities, also with fields that it does not know', async () => {
  const { backend } = await startServer(respondWithJson([{ ...MONSEY, addedLater: true }]));

  expect(await backend.listCommunities()).toMatchObject([MONSEY]);
});

test.each([
  ['malformed JSON', '[{"id":'],
  ['an object', '{}'],
  ['a number as text', JSON.stringify([{ ...MONSEY, sizeBytes: '700' }])],
  ['an invalid id', JSON.stringify([{ ...MONSEY, id: 'Boro Park' }])],
])('rejects a list of communities that holds %s', async (_fault, body) => {
  const { backend } = await startServer(respondWith(200, 'application/json', body));

  await expect(backend.listCommunities()).rejects.toMatchObject({ code: 'invalidResponse' });
});

test('times out if a JSON response does not arrive', async () => {
  const { backend } = await startServer(() => undefined, 50);

  await expect(backend.listCommunities()).rejects.toMatchObject({ code: 'timeout' });
});

test('lists notices', async () => {
  const { backend } = await startServer(respondWithJson([NOTICE]));

  expect(await backend.listNotices(['monsey'])).toEqual([NOTICE]);
});

test('asks for notices by community ids alone', async () => {
  const { backend, requestUrls } = await startServer(respondWithJson([]));

  await backend.listNotices(['monsey', 'boro-park']);

  expect(requestUrls).toEqual(['/api/notices?communities=boro-park,monsey']);
});

test('sends no request for the notices of no community', async () => {
  const { backend, requestUrls } = await startServer(respondWithJson([NOTICE]));

  await backend.listNotices([]);

  expect(requestUrls).toEqual([]);
});

test('decompresses a gzipped directory', async () => {
  const { backend } = await startServer((response) =>
    response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(FILE_TEXT)),
  );

  expect(await downloadText(backend)).toBe(FILE_TEXT);
});

test('reports a connection that drops during a download', async () => {
  const { backend } = await startServer((response) => response.write(FILE_TEXT));

  const download = downloadText(backend, { onChunk: () => server.closeAllConnections() });

  await expect(download).rejects.toMatchObject({ code: 'connectionDropped' });
});

describe('a download that the server keeps open', () => {
  let backend;
  let connectionClosed;

  beforeEach(async () => {
    ({ backend } = await startServer((response) => {
      connectionClosed = once(response, 'close');
      response.write('{}\n');
    }));
  });

  test('ends with its connection when the signal aborts', async () => {
    const controller = new AbortController();

    const download = downloadText(backend, {
      signal: controller.signal,
      onChunk: () => controller.abort(),
    });

    await expect(download).rejects.toThrow();
    await connectionClosed;
  });

  test('ends with its connection when a chunk cannot be written', async () => {
    const download = downloadText(backend, {
      onChunk() {
        throw new Error('ENOSPC');
      },
    });

    await expect(download).rejects.toThrow('ENOSPC');
    await connectionClosed;
  });
});

describe.each([
  ['a JSON request', (backend) => backend.listCommunities()],
  ['a download', (backend) => downloadText(backend)],
])('%s', (_request, sendRequest) => {
  test.each([
    [418, 'text/plain', 'blocked'],
    [403, 'text/html', 'blocked'],
    [511, 'text/plain', 'blocked'],
    [200, 'text/html; charset=utf-8', 'blocked'],
    [404, 'application/json', 'serverError'],
    [500, 'application/json', 'serverError'],
    [502, 'text/html', 'serverError'],
  ])('reports status %i with %s as %s', async (status, contentType, code) => {
    const { backend } = await startServer(respondWith(status, contentType, '<html></html>'));

    await expect(sendRequest(backend)).rejects.toMatchObject({ code });
  });

  test('reports a redirect to a sign-in page as blocked', async () => {
    const { backend } = await startServer((response) =>
      response.req.url === '/sign-in'
        ? respondWith(200, 'text/html', '<html></html>')(response)
        : response.writeHead(302, { Location: '/sign-in' }).end(),
    );

    await expect(sendRequest(backend)).rejects.toMatchObject({ code: 'blocked' });
  });

  test('reports a connection that closes without a response as unreachable', async () => {
    const { backend } = await startServer((response) => response.destroy());

    await expect(sendRequest(backend)).rejects.toMatchObject({ code: 'unreachable' });
  });
});
