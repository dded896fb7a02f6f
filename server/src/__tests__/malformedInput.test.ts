import fc from 'fast-check';
import { describe, expect } from 'vitest';

import { it } from '@dev/testing/serverFixture';
import { connectSocket } from '@dev/testing/testUsers';

import { EVENT_ACCESS, ROUTE_ACCESS } from './accessTable';
import { createMalformedArbitrary, listPaths } from './malformedValues';
import { sendRequest } from './sendRequest';
import { createValidRequest } from './validRequests';

const SEED = 20_250_106;
const RUNS_PER_PATH = 10;
const ROUTES = Object.keys(ROUTE_ACCESS);
const CONTENT_TYPES = [
  'application/json',
  'application/octet-stream',
  'application/x-www-form-urlencoded',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
  'text/plain',
  ';',
];
const INVALID_DOCUMENTS = ['', '{"a":', '{"__proto__":{}}', '%ff=%', '--x\r\n', '['.repeat(10_000)];

const encodedBodyArbitrary = fc.record({
  headers: fc.record({ 'content-type': fc.constantFrom(...CONTENT_TYPES) }),
  data: fc
    .oneof(fc.constantFrom(...INVALID_DOCUMENTS), fc.uint8Array())
    .map((content) => Buffer.from(content)),
});

/** Without an allowed caller, authorization would refuse a request before its input is read. */
function selectAllowedCaller(route, scenario) {
  const isAllowed = (name) => ROUTE_ACCESS[route][name] !== '403';
  return scenario[['member', 'coach', 'admin'].find(isAllowed)];
}

function checkProperty(arbitrary, numRuns, predicate) {
  const parameters = { seed: SEED, numRuns, unbiased: true, endOnFailure: true };
  return fc.assert(fc.asyncProperty(arbitrary, predicate), parameters);
}

/** Calls `predicate` with copies of `request` in which one field, or the whole body, is malformed. */
function checkMalformedRequests(request, predicate) {
  const paths = [['body'], ...listPaths(request).filter((path) => path.length > 1)];
  const arbitrary = createMalformedArbitrary(request, paths);
  return checkProperty(arbitrary, paths.length * RUNS_PER_PATH, predicate);
}

describe('a malformed parameter or field', () => {
  it.for(ROUTES)('causes no 5xx in %s', async (route, { server, admin, coach, member }) => {
    const scenario = { server, admin, coach, member };
    const caller = selectAllowedCaller(route, scenario);

    await checkMalformedRequests(await createValidRequest(route, scenario), async (request) => {
      expect((await sendRequest(caller, route, request)).status).toBeLessThan(500);
    });
  });

  it.for(Object.keys(EVENT_ACCESS))(
    'causes no internal_error in %s',
    async (event, { server, member }) => {
      const socket = await connectSocket(server, member);

      await checkMalformedRequests(
        await createValidRequest(event, { member }),
        async ({ body }) => {
          expect((await socket.emitWithAck(event, body)).error?.code).not.toBe('internal_error');
        },
      );
    },
  );
});

describe('a body that does not match its content type', () => {
  it.for(ROUTES.filter((route) => !route.startsWith('GET')))(
    'causes no 5xx in %s',
    async (route, { server, admin, coach, member }) => {
      const scenario = { server, admin, coach, member };
      const caller = selectAllowedCaller(route, scenario);
      const request = await createValidRequest(route, scenario);

      await checkProperty(encodedBodyArbitrary, 15, async (encodedBody) => {
        expect((await sendRequest(caller, route, request, encodedBody)).status).toBeLessThan(500);
      });
    },
  );
});

describe('the socket server', () => {
  it.for([
    ['an event without arguments', '2["message:send"]'],
    ['an event without a callback', '2["message:read",{},1]'],
    ['an unknown event', '2["unknown",{}]'],
    ['an event named error', '2["error",{}]'],
    ['a numeric event name', '2[1]'],
    ['invalid JSON', '2["message:send",'],
    ['an unknown namespace', '0/unknown,'],
    ['an unknown acknowledgement', '399[]'],
    ['an invalid attachment count', '5x-[]'],
    ['an unexpected binary frame', Buffer.from([0, 255])],
  ])('accepts connections after %s', async ([, packet], { server, member }) => {
    const socket = await connectSocket(server, member);

    await new Promise((resolve) => socket.io.engine.write(packet, {}, resolve));

    expect((await connectSocket(server, member)).connected).toBe(true);
  });
});
