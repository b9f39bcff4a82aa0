import { decode as decodeEntities } from 'html-entities';
import * as z from 'zod/mini';
import type { SpeciesPhoto } from './types';

const optionalText = z.nullish(z.string());

const dataObjectSchema = z.object({
  dataType: z.string(),
  mediumType: optionalText,
  eolMediaURL: optionalText,
  license: optionalText,
  rightsHolder: optionalText,
  agents: z.nullish(z.array(z.object({ full_name: optionalText, role: optionalText }))),
});

export const pageReplySchema = z.object({
  taxonConcept: z.object({ scientificName: z.string(), dataObjects: z.optional(z.array(dataObjectSchema)) }),
});

export const searchReplySchema = z.object({
  results: z.array(z.object({ id: z.number(), title: optionalText })),
});

type DataObject = z.infer<typeof dataObjectSchema>;

const CREDITED_ROLES = ['photographer', 'creator', 'provider'];

function getLicenseName(licenseUrl: string): string | undefined {
  const path = /^https?:\/\/(?:www\.)?creativecommons\.org\/(.+)/.exec(licenseUrl)?.[1] ?? '';
  if (path.includes('publicdomain')) return 'Public domain';
  const [, terms, version] = /^licenses\/(by[a-z-]*)\/(\d\.\d)/.exec(path) ?? [];
  return terms && `CC ${terms.toUpperCase()} ${version}`;
}

function getCredit({ rightsHolder, agents }: DataObject): string | undefined {
  const agentNames = CREDITED_ROLES.map((role) => agents?.find((agent) => agent.role === role)?.full_name);
  // An unknown rights holder is sent as a phrase that ends in "without owner". Names can hold HTML links.
  return [rightsHolder, ...agentNames]
    .map((name) => decodeEntities(name?.replace(/<[^>]*>/g, '')).trim())
    .find((name) => name && !name.includes('without owner'));
}

/** Returns undefined unless the object is a photograph with an open licence and a credit. */
export function parsePhoto(dataObject: DataObject, pageUrl: string): SpeciesPhoto | undefined {
  const { dataType, mediumType, eolMediaURL, license: licenseUrl } = dataObject;
  if (!dataType.endsWith('/StillImage') || mediumType === 'map_image' || !licenseUrl) return undefined;
  // The media.eol.org host is retired.
  if (!eolMediaURL || eolMediaURL.includes('//media.eol.org/')) return undefined;

  const license = getLicenseName(licenseUrl);
  const credit = getCredit(dataObject);
  if (!license || !credit) return undefined;
  return { uri: eolMediaURL.replace(/\.jpg$/, '.580x360.jpg'), credit, license, licenseUrl, pageUrl };
}
