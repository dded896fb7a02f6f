import { subscribe } from 'node:diagnostics_channel';

import { describe, expect } from 'vitest';

import { it } from '@dev/testing/serverFixture';
import { connectSocket, createTestCoach, createTestMember } from '@dev/testing/testUsers';
import { pairTestWatch } from '@dev/testing/testWatches';

import { assignCoach } from '../admin/assignCoach';
import { EVENT_ACCESS, ROUTE_ACCESS } from './accessTable';
import { sendRequest } from './sendRequest';
import { createValidRequest } from './validRequests';

/** Fastify derives a HEAD route from each GET route. The dev server adds the CORS preflight. */
const GENERATED_ROUTE_PATTERN = /^(HEAD |OPTIONS \*$)/;
const BUILT_IN_EVENTS = ['error', 'disconnect'];

const routesByApp = new Map();
subscribe('fastify.initialization', ({ fastify }) => {
  const routes = [];
  routesByApp.set(fastify, routes);
  fastify.addHook('onRoute', ({ method, url }) => void routes.push(`${method} ${url}`));
});

/** Calls `operation` once as each kind of caller, each time with a new valid request. */
async function collectOutcomes(operation, scenario, callOperation) {
  const { server, admin, coach, member } = scenario;
  // `member` is last, because her requests can end her own and her watch's sessions.
  const callers = {
    anonymous: { api: server.api, accessToken: '' },
    admin,
    otherCoach: await createTestCoach(server),
    otherMember: await createTestMember(server, { coachId: coach.id }),
    watch: await pairTestWatch(server, member),
    coach,
    member,
  };

  const formerCoach = await createTestCoach(server);
  const formerClient = await createTestMember(server, { coachId: formerCoach.id });
  const formerScenario = { ...scenario, coach: formerCoach, member: formerClient };
  const formerRequest = await createValidRequest(operation, formerScenario);
  await assignCoach(server.context, formerClient.id, coach.id);

  const outcomes = { formerCoach: await callOperation(formerCoach, operation, formerRequest) };
  for (const [name, caller] of Object.entries(callers)) {
    const request = await createValidRequest(operation, scenario);
    outcomes[name] = await callOperation(caller, operation, request);
  }
  return outcomes;
}

async function callRoute(caller, route, request) {
  return String((await sendRequest(caller, route, request)).status);
}

async function emitEvent(server, caller, event, { body }) {
  const socket = await connectSocket(server, caller);
  const { error } = await socket.emitWithAck(event, body);
  socket.disconnect();
  return error?.code ?? 'ok';
}

/** A cell can list alternatives, as in `200|404`. */
function createRowMatcher(row) {
  return Object.fromEntries(
    Object.entries(row).map(([name, cell]) => [name, expect.toBeOneOf(cell.split('|'))]),
  );
}

describe('the route table', () => {
  it('lists every route of the running server', ({ server }) => {
    const routes = routesByApp
      .get(server.app)
      .filter((route) => !GENERATED_ROUTE_PATTERN.test(route));

    expect(Object.keys(ROUTE_ACCESS).sort()).toEqual(routes.sort());
  });

  it.for(Object.keys(ROUTE_ACCESS))(
    'holds for %s',
    async (route, { server, admin, coach, member }) => {
      const outcomes = await collectOutcomes(route, { server, admin, coach, member }, callRoute);

      expect(outcomes).toEqual(createRowMatcher(ROUTE_ACCESS[route]));
    },
  );

  it('also governs the HEAD method', async ({ server }) => {
    expect((await server.api.head('/me')).status).toBe(401);
  });
});

describe('the event table', () => {
  it('lists every event that the server listens to', async ({ server, member }) => {
    const { id } = await connectSocket(server, member);

    const events = server.context.sockets.of('/').sockets.get(id).eventNames();

    expect(Object.keys(EVENT_ACCESS).sort()).toEqual(
      events.filter((event) => !BUILT_IN_EVENTS.includes(event)).sort(),
    );
  });

  it.for(Object.keys(EVENT_ACCESS))(
    'holds for %s',
    async (event, { server, admin, coach, member }) => {
      const outcomes = await collectOutcomes(event, { server, admin, coach, member }, (...call) =>
        emitEvent(server, ...call).catch((handshakeError) => handshakeError.message),
      );

      expect(outcomes).toEqual(EVENT_ACCESS[event]);
    },
  );
});
