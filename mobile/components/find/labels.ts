import { getSpecies } from '@leafmark/domain/catalogue';
import type { Find } from '@leafmark/domain/finds';
import { toGridReference } from '@leafmark/domain/grid';
import { KM1_DECIMAL_COUNT, toReportedPosition, type SourcedPosition } from '@leafmark/domain/location';
import { formatCount } from '@leafmark/domain/text';

export const UNKNOWN_DATE_LABEL = 'Date unknown';

export function getFindTitle({ speciesId, otherName, status }: Find): string {
  if (speciesId !== undefined) return getSpecies(speciesId).commonName;
  return otherName ?? (status === 'pending' ? 'Pending' : 'Unidentified');
}

/** The user's own label, if there is one. */
export function getFindName(find: Find): string {
  return find.label ?? getFindTitle(find);
}

export function formatFindCount(count: number): string {
  return formatCount(count, 'find');
}

function formatAccuracy(accuracyM: number): string {
  return accuracyM >= 5000 ? `±${Math.ceil(accuracyM / 1000)}\u00a0km` : `±${Math.ceil(accuracyM)}\u00a0m`;
}

/** `title` is the grid reference, or the coordinates outside Britain and Ireland. */
export function describePosition(position: SourcedPosition) {
  const { lat, lng, accuracyM, positionSource } = position;
  const isRounded = positionSource === 'rounded';
  const gridReference = toGridReference(toReportedPosition(position));
  const coordinates = [lat, lng]
    .map((degrees) => degrees.toFixed(isRounded ? KM1_DECIMAL_COUNT : 5))
    .join(', ');

  const details = gridReference ? [gridReference.name, coordinates] : ['Latitude, longitude'];
  if (isRounded) details.push('approximate');
  else if (accuracyM !== undefined) details.push(formatAccuracy(accuracyM));
  return { title: gridReference?.text ?? coordinates, detail: details.join(' · ') };
}
