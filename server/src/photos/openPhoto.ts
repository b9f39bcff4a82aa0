import sharp, { type Sharp } from 'sharp';

/**
 * A pipeline of the upright pixels. It ignores decoder warnings, as browsers do: some phone cameras write
 * JPEGs that cause them. Truncated data is still an error.
 */
export function openPhoto(photo: Uint8Array): Sharp {
  return sharp(photo, { failOn: 'error' }).autoOrient();
}
