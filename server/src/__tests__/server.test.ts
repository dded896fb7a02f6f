import { describe, expect } from 'vitest';

import { it } from '@dev/testing/serverFixture';

import { readConfiguration } from '../configuration';
import { createLogger } from '../logger';

describe('readConfiguration', () => {
  it('names a missing variable', () => {
    expect(() => readConfiguration({})).toThrow('DATABASE_URL: is required');
  });

  it('refuses a short token secret', () => {
    expect(() => readConfiguration({ TOKEN_SECRET: 'short' })).toThrow(
      'TOKEN_SECRET: must have at least 32 characters',
    );
  });
});

describe('the HTTP server', () => {
  it('reports its health', async ({ server }) => {
    expect((await server.api.get('/health')).data).toEqual({ status: 'ok' });
  });

  it('describes a route in the OpenAPI document', async ({ server }) => {
    const { data } = await server.api.get('/openapi.json');

    expect(
      data.paths['/sync/push'].post.requestBody.content['application/json'].schema.required,
    ).toEqual(['mutations']);
  });

  it('answers malformed JSON with 400', async ({ server }) => {
    const response = await server.api.post('/auth/login', Buffer.from('{'), {
      headers: { 'content-type': 'application/json' },
    });

    expect(response).toMatchObject({ status: 400, data: { error: { code: 'bad_request' } } });
  });

  it('answers an unknown route in the error format', async ({ server }) => {
    expect(await server.api.get('/unknown')).toMatchObject({
      status: 404,
      data: { error: { code: 'not_found' } },
    });
  });
});

describe('createLogger', () => {
  it('omits the parameters of a failed query', async ({ server }) => {
    const lines = [];
    const logger = createLogger('error', { write: (line) => lines.push(line) });

    await server.context.database
      .execute("select 'private text'::int")
      .catch((err) => logger.error({ err }, 'Query failed'));

    expect(lines).toEqual([expect.not.stringContaining('private text')]);
  });
});
