import * as api from '@leafmark/domain/api';
import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PX } from '@leafmark/domain/limits';
import * as z from 'zod';
import {
  findParamsSchema,
  listFindsQuerySchema,
  savePhotoQuerySchema,
  withdrawFindQuerySchema,
} from '../routes/findQueries.ts';
import { tileParamsSchema } from '../routes/tiles.ts';

/** A media type and its schema. Binary content has none. */
export type Content = [mediaType: string, schema?: z.core.$ZodType];

export interface Operation {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  security?: 'session' | 'research';
  params?: z.core.$ZodObject;
  query?: z.core.$ZodObject;
  body?: Content;
  /** Absent for a 204. */
  reply?: Content;
  /** When an operation that has a `reply` answers 204 instead. */
  noContent?: string;
  /** In addition to the errors that `security` and the input schemas imply. */
  errors?: api.ApiErrorCode[];
}

export const JSON_TYPE = 'application/json';
const MULTIPART_TYPE = 'multipart/form-data';
const PHOTO_ERRORS = ['photo_too_large', 'photo_not_jpeg', 'photo_corrupt'] as const;

const photo = z
  .file()
  .max(MAX_PHOTO_BYTES)
  .mime('image/jpeg')
  .describe(`At most ${MAX_PHOTO_EDGE_PX} px on the long side`);

export const OPERATIONS: Record<string, Operation> = {
  getHealth: {
    method: 'get',
    path: '/health',
    summary: 'Check the database and name the active model',
    reply: [JSON_TYPE, z.object({ status: z.literal('ok'), model: z.string() })],
    errors: ['database_unavailable'],
  },
  identifyPhoto: {
    method: 'post',
    path: '/identify',
    summary: 'Rank the listed species for a photo of a leaf',
    body: [MULTIPART_TYPE, z.object({ photo, species: api.identifySpeciesSchema })],
    reply: [JSON_TYPE, api.identifyReplySchema],
    errors: [...PHOTO_ERRORS, 'server_busy'],
  },
  requestCode: {
    method: 'post',
    path: '/auth/email',
    summary: 'Send a sign-in code',
    body: [JSON_TYPE, api.emailRequestSchema],
    errors: ['email_rejected', 'rate_limited', 'mail_unavailable'],
  },
  verifyCode: {
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a session token',
    body: [JSON_TYPE, api.verifyRequestSchema],
    reply: [JSON_TYPE, api.verifyReplySchema],
    errors: ['invalid_code', 'code_expired', 'rate_limited'],
  },
  revokeSession: {
    method: 'post',
    path: '/auth/logout',
    summary: 'Revoke the session token',
    security: 'session',
  },
  updateSettings: {
    method: 'patch',
    path: '/me',
    summary: "Change the account's location precision or recorder name",
    security: 'session',
    body: [JSON_TYPE, api.accountSettingsChangeSchema],
    reply: [JSON_TYPE, api.accountSettingsSchema],
  },
  deleteAccount: {
    method: 'delete',
    path: '/me',
    summary: 'Delete the account with its sessions, Finds and photos',
    security: 'session',
  },
  listFinds: {
    method: 'get',
    path: '/finds',
    summary: 'List the changes after revision `since`, or without it the records',
    security: 'session',
    query: listFindsQuerySchema,
    reply: [JSON_TYPE, z.union([api.changePageSchema, api.findPageSchema])],
  },
  saveFind: {
    method: 'put',
    path: '/finds/{id}',
    summary: 'Create a Find, or replace its record or tombstone',
    security: 'session',
    params: findParamsSchema,
    body: [JSON_TYPE, api.sharedFindSchema],
    reply: [JSON_TYPE, api.remoteFindSchema],
    errors: ['quota_exceeded', 'revision_conflict', 'find_deleted'],
  },
  deleteFind: {
    method: 'delete',
    path: '/finds/{id}',
    summary: 'Replace a Find and its photo with a tombstone',
    security: 'session',
    params: findParamsSchema,
    query: withdrawFindQuerySchema,
    reply: [JSON_TYPE, api.tombstoneSchema],
    noContent: 'Success of a request without baseRevision',
    errors: ['revision_conflict', 'find_modified'],
  },
  saveFindPhoto: {
    method: 'post',
    path: '/finds/{id}/photo',
    summary: "Store a Find's photo without its metadata",
    security: 'session',
    params: findParamsSchema,
    query: savePhotoQuerySchema,
    body: [MULTIPART_TYPE, z.object({ photo })],
    reply: [JSON_TYPE, api.photoReplySchema],
    errors: [...PHOTO_ERRORS, 'not_found', 'revision_conflict'],
  },
  getFindPhoto: {
    method: 'get',
    path: '/finds/{id}/photo',
    summary: "Download a Find's photo",
    security: 'session',
    params: findParamsSchema,
    reply: ['image/jpeg'],
    errors: ['not_found'],
  },
  getTileset: {
    method: 'get',
    path: '/tiles',
    summary: 'Describe the street map',
    reply: [JSON_TYPE, api.tilesetSchema],
    noContent: 'The server has no street map',
  },
  getTile: {
    method: 'get',
    path: '/tiles/{z}/{x}/{y}.mvt',
    summary: 'Download a vector tile of the street map',
    params: tileParamsSchema,
    reply: [api.VECTOR_TILE_TYPE],
    noContent: 'The tile is empty',
    errors: ['not_found'],
  },
  exportOccurrences: {
    method: 'get',
    path: '/research/occurrences.zip',
    summary: 'Download every shared Find as a Darwin Core Archive',
    security: 'research',
    reply: ['application/zip'],
    errors: ['not_found', 'server_busy'],
  },
  getResearchPhoto: {
    method: 'get',
    path: '/research/photos/{key}.jpg',
    summary: 'Download a photo that the archive links to',
    params: z.object({ key: z.guid() }),
    reply: ['image/jpeg'],
    errors: ['not_found'],
  },
};
