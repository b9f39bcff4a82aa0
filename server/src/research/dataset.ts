export const DATASET = {
  title: 'Leafmark tree records',
  publisher: 'Leafmark',
  rightsHolder: 'Leafmark contributors',
  licenseUrl: 'http://creativecommons.org/licenses/by/4.0/legalcode',
};

/** One name for all who have not opted in: a pseudonym would link a person's records and reveal their home. */
const ANONYMOUS_RECORDER = 'Anonymous Leafmark contributor';

/** The name is kept to one line, because some archive readers split a file at every line break. */
export function formatRecorder({ recorderName }: { recorderName: string | null }): string {
  return recorderName?.replace(/[\s\p{Cc}]+/gu, ' ').trim() || ANONYMOUS_RECORDER;
}
