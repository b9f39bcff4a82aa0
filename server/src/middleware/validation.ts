import express from 'express';
import * as z from 'zod';
import { ApiError } from '../apiError.ts';
import { limitBody } from './bodyLimit.ts';

const MAX_REPORTED_ISSUES = 5;
const MAX_JSON_BYTES = 16 * 1024;

export const parseJsonBody = limitBody(
  express.json({ limit: MAX_JSON_BYTES }),
  MAX_JSON_BYTES,
  'request_too_large',
);

/** `inputName` is the start of each issue's path in the error message, as in "body.lat". */
export function parseInput<Output>(
  schema: z.core.$ZodType<Output>,
  input: unknown,
  inputName: string,
): Output {
  const result = z.safeParse(schema, input);
  if (result.success) return result.data;
  const descriptions = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) => `${[inputName, ...path].join('.')}: ${message}`);
  throw new ApiError('invalid_request', descriptions.join('; '));
}
