import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer as readBuffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

import { createAxiosApiClient } from '@/services/adapters/create-axios-api-client';
import { buildTasks } from '@/test/builders/rows';

const CONTEXT = { token: 'session-token' };
const EXPORT_REQUEST = { format: 'csv', to: 'first@example.com' } as const;

let server: Server;

async function startServer(handleRequest: RequestListener): Promise<string> {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('sends a push as gzipped JSON with the bearer token', async () => {
  // Large enough to be compressed in several slices.
  const request = { tasks: buildTasks(300, { notes: 'Café 日本 🙂' }), groups: [] };
  let received: unknown;
  const url = await startServer(async (incoming, response) => {
    const body = JSON.parse(gunzipSync(await readBuffer(incoming)).toString());
    received = { headers: incoming.headers, body };
    response.end(JSON.stringify({ epoch: '1', serverTime: '2027-01-12T08:00:00.000Z' }));
  });

  await createAxiosApiClient(url).pushChanges(request, CONTEXT);

  expect(received).toMatchObject({
    headers: { authorization: 'Bearer session-token', 'content-encoding': 'gzip' },
    body: request,
  });
});

test('reports a request that gets no reply as a timeout', async () => {
  const url = await startServer(() => undefined);

  const pull = createAxiosApiClient(url, { timeoutMs: 50 }).pullChanges('0', CONTEXT);

  await expect(pull).rejects.toMatchObject({ code: 'timeout' });
});

test('reports a dropped connection as a network failure', async () => {
  const url = await startServer((incoming) => incoming.socket.destroy());

  const pull = createAxiosApiClient(url).pullChanges('0', CONTEXT);

  await expect(pull).rejects.toMatchObject({ code: 'network' });
});

test('reads the error code and Retry-After of a refusal', async () => {
  const url = await startServer((_incoming, response) => {
    response.writeHead(429, { 'retry-after': '90' });
    response.end(JSON.stringify({ code: 'rate_limited', message: 'Too many requests' }));
  });

  const pull = createAxiosApiClient(url).pullChanges('0', CONTEXT);

  await expect(pull).rejects.toMatchObject({ code: 'rate_limited', retryAfterMs: 90_000 });
});

test.each([
  [200, 'unavailable'],
  [401, 'unavailable'],
  [413, 'payload_too_large'],
  [502, 'unavailable'],
])("reports a proxy's HTML page with status %d as %s", async (status, code) => {
  const url = await startServer((_incoming, response) => response.writeHead(status).end('<html>'));
  const apiClient = createAxiosApiClient(url);

  await expect(apiClient.pushChanges({ tasks: [], groups: [] }, CONTEXT)).rejects.toMatchObject({
    code,
  });
  await expect(apiClient.sendExport(EXPORT_REQUEST, CONTEXT)).rejects.toMatchObject({ code });
});
