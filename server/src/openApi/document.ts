import { API_ERROR_STATUSES, type ApiErrorCode, errorReplySchema } from '@leafmark/domain/api';
import * as z from 'zod';
import packageJson from '../../package.json' with { type: 'json' };
import { type Content, JSON_TYPE, type Operation, OPERATIONS } from './operations.ts';

function toJsonSchema(schema: z.core.$ZodType) {
  return { ...z.toJSONSchema(schema, { io: 'input' }), $schema: undefined };
}

function describeContent([mediaType, schema]: Content) {
  return { [mediaType]: { schema: schema && toJsonSchema(schema) } };
}

function describeParameters(location: 'path' | 'query', objectSchema: z.core.$ZodObject | undefined) {
  if (!objectSchema) return [];
  const { properties = {}, required = [] } = toJsonSchema(objectSchema);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema,
  }));
}

function listErrorCodes({ security, params, query, body, errors = [] }: Operation): ApiErrorCode[] {
  const codes = [...errors];
  if (params ?? query ?? body) codes.push('invalid_request');
  if (body?.[0] === JSON_TYPE) codes.push('request_too_large');
  if (security) codes.push('unauthorized');
  if (security === 'session') codes.push('session_expired');
  return codes;
}

function describeResponses(operation: Operation) {
  const responses: Record<number, object> = operation.reply
    ? { 200: { description: 'Success', content: describeContent(operation.reply) } }
    : { 204: { description: 'Success' } };
  const codes = listErrorCodes(operation);
  for (const status of codes.map((code) => API_ERROR_STATUSES[code])) {
    responses[status] = {
      description: codes.filter((code) => API_ERROR_STATUSES[code] === status).join(', '),
      content: { [JSON_TYPE]: { schema: { $ref: '#/components/schemas/ErrorReply' } } },
    };
  }
  return responses;
}

export function buildOpenApiDocument() {
  const paths: Record<string, Record<string, object>> = {};
  for (const [operationId, operation] of Object.entries(OPERATIONS)) {
    const { method, path, summary, security, params, query, body } = operation;
    (paths[path] ??= {})[method] = {
      operationId,
      summary,
      security: security ? [{ [security]: [] }] : [],
      parameters: [...describeParameters('path', params), ...describeParameters('query', query)],
      requestBody: body && { required: true, content: describeContent(body) },
      responses: describeResponses(operation),
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Leafmark API', version: packageJson.version },
    paths,
    components: {
      schemas: { ErrorReply: toJsonSchema(errorReplySchema) },
      securitySchemes: {
        session: { type: 'http', scheme: 'bearer', description: 'The token from POST /auth/verify' },
        research: { type: 'http', scheme: 'bearer', description: "The server's RESEARCH_TOKEN" },
      },
    },
  };
}
