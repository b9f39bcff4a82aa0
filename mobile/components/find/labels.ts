import { getSpecies } from '@leafmark/domain/catalogue';
import type { Find, LocatedFind } from '@leafmark/domain/finds';
import { toGridReference } from '@leafmark/domain/grid';

const ROUNDED_DIGIT_COUNT = 2;

export const UNKNOWN_DATE_LABEL = 'Date unknown';

export function getFindTitle({ speciesId, status }: Find): string {
  if (speciesId !== undefined) return getSpecies(speciesId).commonName;
  return status === 'pending' ? 'Pending' : 'Unidentified';
}

/** The user's own label, if there is one. */
export function getFindName(find: Find): string {
  return find.label ?? getFindTitle(find);
}

export function formatFindCount(count: number): string {
  return count === 1 ? '1 find' : `${count} finds`;
}

/** `title` is the grid reference, or the coordinates outside Britain and Ireland. */
export function describePosition(
  position: Pick<LocatedFind, 'lat' | 'lng' | 'accuracyM' | 'positionSource'>,
) {
  const { lat, lng, accuracyM, positionSource } = position;
  const isRounded = positionSource === 'rounded';
  const gridReference = toGridReference(position, isRounded ? ROUNDED_DIGIT_COUNT : undefined);
  const coordinates = [lat, lng]
    .map((degrees) => degrees.toFixed(isRounded ? ROUNDED_DIGIT_COUNT : 5))
    .join(', ');

  const details = gridReference ? [gridReference.name, coordinates] : ['Latitude, longitude'];
  if (isRounded) details.push('approximate');
  else if (accuracyM !== undefined) details.push(`±${Math.ceil(accuracyM)}\u00a0m`);
  return { title: gridReference?.text ?? coordinates, detail: details.join(' · ') };
}
