import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import {
  createHttpSuggestionService,
  createSuggestionService,
} from '../../src/services/suggestions/httpSuggestionService';

const SUGGESTIONS = ['One', 'Two', 'Three'];

let server;

async function startServer(sendResponse, sendRequest = fetch) {
  const requests = [];
  server = createServer(async (request, response) => {
    requests.push({
      method: request.method,
      headers: request.headers,
      body: await readText(request),
    });
    sendResponse(response);
    server.emit('handled', response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}/suggest`;
  return { requests, service: createHttpSuggestionService(url, sendRequest) };
}

const respondWith = (suggestions) => (response) => response.end(JSON.stringify({ suggestions }));

afterEach(() => {
  jest.useRealTimers();
  server?.closeAllConnections();
  server?.close();
  server = undefined;
});

test('three suggestions are returned, trimmed', async () => {
  const { service } = await startServer(respondWith([' One', 'Two ', 'Three']));
  expect(await service.suggest('Cardio')).toEqual(SUGGESTIONS);
});

test('a suggestion may have 80 characters', async () => {
  const suggestions = ['👍🏽'.repeat(80), 'Two', 'Three'];
  const { service } = await startServer(respondWith(suggestions));
  expect(await service.suggest('Cardio')).toEqual(suggestions);
});

test('the request is a JSON POST of the title alone', async () => {
  const { service, requests } = await startServer(respondWith(SUGGESTIONS));
  await service.suggest(' Cardio ');
  expect(requests).toMatchObject([
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '{"middleGoalTitle":"Cardio"}',
    },
  ]);
});

test('the title is trimmed to 60 characters', async () => {
  const { service, requests } = await startServer(respondWith(SUGGESTIONS));
  await service.suggest('👍🏽'.repeat(61));
  expect(JSON.parse(requests[0].body)).toEqual({ middleGoalTitle: '👍🏽'.repeat(60) });
});

test('no cookie is sent', async () => {
  const sendRequest = jest.fn(fetch);
  const { service, requests } = await startServer(
    (response) => respondWith(SUGGESTIONS)(response.setHeader('Set-Cookie', 'id=1')),
    sendRequest,
  );
  await service.suggest('Cardio');
  await service.suggest('Cardio');
  expect(requests[1].headers.cookie).toBeUndefined();
  // Node has no cookie jar, so the option that disables the phone's is asserted too.
  expect(sendRequest.mock.calls[1][1].credentials).toBe('omit');
});

test.each([
  ['status 500', (response) => respondWith(SUGGESTIONS)(response.writeHead(500)), /status 500/],
  ['a reset connection', (response) => response.socket.resetAndDestroy(), /fetch failed/],
  ['a body that is not JSON', (response) => response.end('<html>'), /JSON/],
  ['a refusal', (response) => response.end('{"error":"refused"}'), /suggestions/],
  ['two suggestions', respondWith(['One', 'Two']), /length/],
  ['four suggestions', respondWith([...SUGGESTIONS, 'Four']), /length/],
  ['a blank suggestion', respondWith(['One', ' ', 'Three']), /Invalid input/],
  ['81 characters', respondWith(['One', 'a'.repeat(81), 'Three']), /Invalid input/],
  ['a number', respondWith(['One', 2, 'Three']), /Invalid type/],
])('%s is rejected', async (_name, sendResponse, expectedMessage) => {
  const { service } = await startServer(sendResponse);
  await expect(service.suggest('Cardio')).rejects.toMatchObject({
    message: expect.stringMatching(expectedMessage),
  });
});

test('a redirect is not followed', async () => {
  const { service, requests } = await startServer((response) =>
    response.writeHead(307, { Location: '/other' }).end(),
  );
  await expect(service.suggest('Cardio')).rejects.toMatchObject({ message: 'fetch failed' });
  expect(requests).toHaveLength(1);
});

test('a stalled body times out at 20 seconds even if the abort is ignored, as expo/fetch may', async () => {
  let reportHeaders;
  const headersReceived = new Promise((resolve) => (reportHeaders = resolve));
  const { service } = await startServer(
    (response) => response.write('{"suggestions":'),
    (url, init) => fetch(url, { ...init, signal: undefined }).finally(reportHeaders),
  );
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const onRejected = jest.fn();
  service.suggest('Cardio').catch(onRejected);
  await headersReceived;
  await jest.advanceTimersByTimeAsync(19_999);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalledTimes(1);
});

test('an abort closes the connection', async () => {
  const { service } = await startServer(() => undefined);
  const controller = new AbortController();
  const result = service.suggest('Cardio', controller.signal).catch(() => undefined);
  const [response] = await once(server, 'handled');
  controller.abort();
  await Promise.all([result, once(response, 'close')]);
  expect(response.destroyed).toBe(true);
});

test('a signal that is already aborted prevents the request', async () => {
  const sendRequest = jest.fn();
  await expect(
    createHttpSuggestionService('unused', sendRequest).suggest('Cardio', AbortSignal.abort()),
  ).rejects.toThrow();
  expect(sendRequest).not.toHaveBeenCalled();
});

test.each(['', 'http://127.0.0.1/suggest', '127.0.0.1', 'https://'])(
  'the endpoint "%s" is not configured',
  (url) => {
    expect(createSuggestionService(url)).toBeNull();
  },
);

test('an HTTPS endpoint is configured', () => {
  expect(createSuggestionService('https://127.0.0.1/suggest')).not.toBeNull();
});
