import type { ApiErrorCode } from '@leafmark/domain/api';
import { ApiError } from '../apiError.ts';
import type { WriteRefusal } from '../db/revisions.ts';

const ERRORS_BY_REFUSAL: Record<WriteRefusal, [ApiErrorCode, string]> = {
  ownerMissing: ['unauthorized', 'account was deleted'],
  revisionConflict: ['revision_conflict', 'baseRevision is not the current revision of the Find'],
  recordMissing: ['not_found', 'Find does not exist; PUT the record first'],
  quotaExceeded: ['quota_exceeded', 'account has reached its quota of shared Finds'],
  deleted: ['find_deleted', 'Find was withdrawn; only a PUT with body.baseRevision shares it again'],
  modified: ['find_modified', 'Find has a version newer than query.updatedAt'],
};

export function createRefusalError(refusal: WriteRefusal, replyFields?: object): ApiError {
  return new ApiError(...ERRORS_BY_REFUSAL[refusal], { replyFields });
}
