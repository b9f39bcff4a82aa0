import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../../test/support/startTestServer.ts';

let server: TestServer;
let paths;

beforeAll(async () => {
  server = await startTestServer();
  ({ paths } = await (await server.sendRequest('GET', '/openapi.json')).json());
});
afterAll(() => server.close());

describe('GET /openapi.json', () => {
  it('derives bodies, parameters and statuses from the schemas', () => {
    const { requestBody, parameters, responses } = paths['/finds/{id}'].put;
    expect(requestBody.content['application/json'].schema).toMatchObject({
      required: ['speciesId', 'createdAt', 'updatedAt', 'locationPrecision'],
      properties: { lat: { minimum: -90, maximum: 90 }, locationPrecision: { enum: ['exact', 'km1'] } },
    });
    expect(parameters).toMatchObject([{ name: 'id', in: 'path', required: true }]);
    expect(Object.keys(responses)).toEqual(['200', '400', '401', '403', '409', '413']);
    expect(paths['/finds/{id}'].delete).toMatchObject({
      parameters: [{ name: 'id' }, { name: 'baseRevision' }, { name: 'reason' }, { name: 'updatedAt' }],
      responses: {
        200: { content: { 'application/json': { schema: { $ref: '#/components/schemas/Tombstone' } } } },
      },
    });
  });

  it('documents the status that each route gives an empty request', async () => {
    expect(Object.keys(paths)).toHaveLength(13);
    for (const [path, operations] of Object.entries(paths)) {
      for (const [method, { responses }] of Object.entries(operations)) {
        const response = await server.sendRequest(
          method.toUpperCase(),
          path.replace(/{\w+}/, crypto.randomUUID()),
        );
        expect(responses, `${method} ${path}`).toHaveProperty(String(response.status));
        expect(await response.text()).not.toContain('no route');
      }
    }
  });
});
