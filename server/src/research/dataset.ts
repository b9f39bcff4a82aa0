export const DATASET = {
  title: 'Leafmark tree records',
  publisher: 'Leafmark',
  rightsHolder: 'Leafmark contributors',
  /** One name for everybody: a pseudonym would link a person's records and reveal where they live. */
  recorder: 'Anonymous Leafmark contributor',
  licenseUrl: 'http://creativecommons.org/licenses/by/4.0/legalcode',
};
