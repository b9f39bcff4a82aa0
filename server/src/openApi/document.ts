import {
  API_ERROR_STATUSES,
  type ApiErrorCode,
  conflictReplySchema,
  errorReplySchema,
  remoteFindSchema,
  tombstoneSchema,
} from '@leafmark/domain/api';
import * as z from 'zod';
import { createDocument, type ZodOpenApiPathsObject, type ZodOpenApiResponseObject } from 'zod-openapi';
import packageJson from '../../package.json' with { type: 'json' };
import { type Content, JSON_TYPE, type Operation, OPERATIONS } from './operations.ts';

function describeContent([mediaType, schema]: Content) {
  return { [mediaType]: { schema } };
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
  const { reply, noContent = reply ? undefined : 'Success' } = operation;
  const responses: Record<number, ZodOpenApiResponseObject> = {};
  if (reply) responses[200] = { description: 'Success', content: describeContent(reply) };
  if (noContent) responses[204] = { description: noContent };
  const codes = listErrorCodes(operation);
  for (const status of codes.map((code) => API_ERROR_STATUSES[code])) {
    const statusCodes = codes.filter((code) => API_ERROR_STATUSES[code] === status);
    const schema = statusCodes.includes('revision_conflict')
      ? z.union([conflictReplySchema, errorReplySchema])
      : errorReplySchema;
    responses[status] = {
      description: statusCodes.join(', '),
      content: describeContent([JSON_TYPE, schema]),
    };
  }
  return responses;
}

export function buildOpenApiDocument() {
  const paths: ZodOpenApiPathsObject = {};
  for (const [operationId, operation] of Object.entries(OPERATIONS)) {
    const { method, path, summary, security, params, query, body } = operation;
    (paths[path] ??= {})[method] = {
      operationId,
      summary,
      security: security ? [{ [security]: [] }] : [],
      requestParams: { ...(params && { path: params }), ...(query && { query }) },
      requestBody: body && { required: true, content: describeContent(body) },
      responses: describeResponses(operation),
    };
  }
  return createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Leafmark API', version: packageJson.version },
      paths,
      components: {
        schemas: { ErrorReply: errorReplySchema, Find: remoteFindSchema, Tombstone: tombstoneSchema },
        securitySchemes: {
          session: { type: 'http', scheme: 'bearer', description: 'The token from POST /auth/verify' },
          research: { type: 'http', scheme: 'bearer', description: "The server's RESEARCH_TOKEN" },
        },
      },
    },
    {
      // A later server may add fields to a reply, which a generated client must accept.
      override({ jsonSchema }) {
        if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
      },
    },
  );
}
