import { getSpecies } from '@leafmark/domain/catalogue';
import { findEnclosingSquare } from '@leafmark/domain/grid';
import { iso1A2Code } from '@rapideditor/country-coder';
import type { OccurrenceRow } from '../db/occurrences.ts';
import { computeCoordinateUncertainty } from './coordinateUncertainty.ts';
import { DATASET } from './dataset.ts';
import { formatEventDate, formatUtcDate, isDeviceClockAhead } from './eventDate.ts';
import { DCTERMS, DWC, NBN, type Table } from './table.ts';

/** Darwin Core's suggested radius for a GPS fix with no recorded accuracy. */
const DEFAULT_UNCERTAINTY_M = 30;

function formatGbifTaxonUrl({ speciesId }: OccurrenceRow): string | undefined {
  const { gbifTaxonKey } = getSpecies(speciesId);
  return gbifTaxonKey ? `https://www.gbif.org/species/${gbifTaxonKey}` : undefined;
}

/** Fixed notation: next to the prime meridian, JavaScript would print an exponent. */
function formatDegrees(degrees: number | null, { locationPrecision }: OccurrenceRow): string | undefined {
  return degrees?.toFixed(locationPrecision === 'km1' ? 2 : 6);
}

/** At the default level the Isle of Man and the Channel Islands would be coded as GB. */
function getCountryCode({ lat, lng }: OccurrenceRow): string | null {
  return lat === null || lng === null ? null : iso1A2Code([lng, lat], { level: 'territory' });
}

function getGridReference(row: OccurrenceRow): string | undefined {
  const { lat, lng } = row;
  if (lat === null || lng === null) return undefined;
  const radiusM = computeCoordinateUncertainty(row) ?? DEFAULT_UNCERTAINTY_M;
  return findEnclosingSquare({ lat, lng }, radiusM)?.replaceAll(' ', '');
}

function describeIdentification({ confidence }: OccurrenceRow): string {
  return confidence === null
    ? 'Chosen by the recorder from the field guide'
    : `Suggested by image recognition (score ${confidence.toFixed(2)}) and accepted by the recorder`;
}

export const OCCURRENCE_TABLE: Table<OccurrenceRow> = {
  fileName: 'occurrence.csv',
  rowType: `${DWC}Occurrence`,
  columns: {
    [`${DWC}occurrenceID`]: (row) => row.occurrenceId,
    [`${DWC}basisOfRecord`]: () => 'HumanObservation',
    [`${DWC}occurrenceStatus`]: () => 'present',
    [`${DWC}individualCount`]: () => 1,

    [`${DWC}scientificName`]: (row) => getSpecies(row.speciesId).scientificName,
    [`${DWC}vernacularName`]: (row) => getSpecies(row.speciesId).commonName,
    [`${DWC}taxonID`]: (row) => getSpecies(row.speciesId).uksiTvk,
    [`${DWC}taxonConceptID`]: formatGbifTaxonUrl,
    [`${DWC}taxonRank`]: () => 'species',
    [`${DWC}kingdom`]: () => 'Plantae',
    [`${DWC}family`]: (row) => getSpecies(row.speciesId).family,

    [`${DWC}eventDate`]: formatEventDate,
    [`${DWC}eventRemarks`]: (row) =>
      isDeviceClockAhead(row)
        ? 'The device clock was in the future; eventDate is the upload date'
        : undefined,

    [`${DWC}countryCode`]: getCountryCode,
    [`${NBN}gridReference`]: getGridReference,
    [`${DWC}decimalLatitude`]: (row) => formatDegrees(row.lat, row),
    [`${DWC}decimalLongitude`]: (row) => formatDegrees(row.lng, row),
    [`${DWC}geodeticDatum`]: (row) => (row.lat === null ? undefined : 'EPSG:4326'),
    [`${DWC}coordinateUncertaintyInMeters`]: computeCoordinateUncertainty,
    [`${DWC}dataGeneralizations`]: (row) =>
      row.lat !== null && row.locationPrecision === 'km1'
        ? 'Coordinates rounded to 0.01 degrees (about 1 km) for the privacy of the recorder'
        : undefined,
    [`${DWC}informationWithheld`]: () => 'Recorder identity | personal annotations | time of day',

    [`${DWC}recordedBy`]: () => DATASET.recorder,
    [`${DWC}identifiedBy`]: () => DATASET.recorder,
    [`${DWC}identificationVerificationStatus`]: () => 'Unconfirmed - not reviewed',
    [`${DWC}identificationRemarks`]: describeIdentification,

    [`${DWC}datasetName`]: () => DATASET.title,
    [`${DWC}institutionCode`]: () => DATASET.publisher,
    // NBN Atlas takes this code. GBIF reads the license from eml.xml.
    [`${DCTERMS}license`]: () => 'CC-BY',
    [`${DCTERMS}rightsHolder`]: () => DATASET.rightsHolder,
    [`${DCTERMS}modified`]: (row) => formatUtcDate(row.modifiedAt),
  },
};
