import { getSpecies } from '@leafmark/domain/catalogue';
import { type Doubt, listDoubts } from '@leafmark/domain/quality';
import { feature as findRegion } from '@rapideditor/country-coder';
import type { OccurrenceRow } from '../db/occurrences.ts';
import { computeCoordinateUncertainty } from './coordinateUncertainty.ts';
import { DATASET, formatRecorder } from './dataset.ts';
import { formatEventDate, formatUtcDate, isDeviceClockAhead } from './eventDate.ts';
import { formatAtlasGridReference } from './gridReference.ts';
import { DCTERMS, DWC, NBN, type Table } from './table.ts';

const REPRODUCTIVE_CONDITIONS: Partial<Record<NonNullable<OccurrenceRow['stage']>, string>> = {
  flower: 'flowering',
  fruit: 'fruiting',
};

const METHOD_REMARKS = {
  recognition: 'Suggested by image recognition and accepted by the recorder',
  key: 'Reached by the recorder with the identification key',
  manual: 'Chosen by the recorder from the field guide',
};

const DOUBT_REMARKS: Record<Doubt, string> = {
  noPosition: 'Doubtful: no position',
  atSea: 'Doubtful: the position is at sea',
  outsideRegion: 'Doubtful: the position is outside Britain and Ireland',
  unsupportedByPhoto: 'Doubtful: image recognition does not support the species',
};

function formatGbifTaxonUrl({ speciesId }: OccurrenceRow): string | undefined {
  const { gbifTaxonKey } = getSpecies(speciesId);
  return gbifTaxonKey ? `https://www.gbif.org/species/${gbifTaxonKey}` : undefined;
}

/** Fixed notation: next to the prime meridian, JavaScript would print an exponent. */
function formatDegrees(degrees: number | null, { locationPrecision }: OccurrenceRow): string | undefined {
  return degrees?.toFixed(locationPrecision === 'km1' ? 2 : 6);
}

/**
 * At the default level the Isle of Man and the Channel Islands would be coded as GB. The library's
 * `iso1A2Code` is equivalent, but each call leaves about 100 bytes in the old generation.
 */
function getCountryCode({ lat, lng }: OccurrenceRow): string | undefined {
  if (lat === null || lng === null) return undefined;
  return findRegion([lng, lat], { level: 'territory', withProp: 'iso1A2' })?.properties.iso1A2;
}

function getGridReference(row: OccurrenceRow): string | undefined {
  const { lat, lng } = row;
  const radiusM = computeCoordinateUncertainty(row);
  if (lat === null || lng === null || radiusM === undefined) return undefined;
  return formatAtlasGridReference({ lat, lng }, radiusM);
}

/** 1.0.0 sent no method, and a score only for a species that recognition had suggested. */
function getIdentificationMethod({ identificationMethod, confidence }: OccurrenceRow) {
  return identificationMethod ?? (confidence ? 'recognition' : undefined);
}

function listRowDoubts({ lat, lng, accuracyM, confidence }: OccurrenceRow): Doubt[] {
  return listDoubts({
    lat: lat ?? undefined,
    lng: lng ?? undefined,
    accuracyM: accuracyM ?? undefined,
    confidence: confidence ?? undefined,
  });
}

/** Repeats the measurements, because NBN Atlas takes this table without the extensions. */
function formatDynamicProperties(row: OccurrenceRow): string {
  return JSON.stringify({
    qualityFlags: listRowDoubts(row),
    identificationMethod: getIdentificationMethod(row),
    recognitionScore: row.confidence === null ? undefined : Math.round(row.confidence * 1000) / 1000,
    modelVersion: row.modelVersion ?? undefined,
    recorderCertainty: row.certainty ?? undefined,
    girthCm: row.girthCm ?? undefined,
    heightM: row.heightM ?? undefined,
    condition: row.condition ?? undefined,
    stage: row.stage ?? undefined,
    origin: row.origin ?? undefined,
  });
}

export const OCCURRENCE_TABLE: Table<OccurrenceRow> = {
  fileName: 'occurrence.csv',
  rowType: `${DWC}Occurrence`,
  columns: {
    [`${DWC}occurrenceID`]: (row) => row.occurrenceId,
    [`${DWC}basisOfRecord`]: () => 'HumanObservation',
    [`${DWC}occurrenceStatus`]: () => 'present',
    [`${DWC}individualCount`]: () => 1,
    [`${DWC}organismID`]: (row) => row.organismId,
    // No value of this term means just "wild": each one also states how well a population is established.
    [`${DWC}degreeOfEstablishment`]: (row) => (row.origin === 'planted' ? 'cultivated' : undefined),
    [`${DWC}vitality`]: ({ condition }) => condition && (condition === 'dead' ? 'dead' : 'alive'),
    [`${DWC}reproductiveCondition`]: ({ stage }) => stage && REPRODUCTIVE_CONDITIONS[stage],
    [`${DWC}dynamicProperties`]: formatDynamicProperties,
    [`${DWC}occurrenceRemarks`]: (row) =>
      listRowDoubts(row)
        .map((doubt) => DOUBT_REMARKS[doubt])
        .join(' | '),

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
    [`${DWC}georeferenceRemarks`]: (row) =>
      row.lat !== null && row.locationPrecision === 'exact' && !row.accuracyM
        ? 'No accuracy was recorded; the uncertainty is assumed'
        : undefined,
    [`${DWC}dataGeneralizations`]: (row) =>
      row.lat !== null && row.locationPrecision === 'km1'
        ? 'Coordinates rounded to 0.01 degrees (about 1 km) for the privacy of the recorder'
        : undefined,
    [`${DWC}informationWithheld`]: (row) =>
      row.recorderName
        ? 'Site name | personal annotations | time of day'
        : 'Recorder identity | site name | personal annotations | time of day',

    [`${DWC}recordedBy`]: formatRecorder,
    [`${DWC}identifiedBy`]: formatRecorder,
    [`${DWC}identificationVerificationStatus`]: () => 'Unconfirmed - not reviewed',
    [`${DWC}identificationRemarks`]: (row) => METHOD_REMARKS[getIdentificationMethod(row) ?? 'manual'],

    [`${DWC}datasetName`]: () => DATASET.title,
    [`${DWC}institutionCode`]: () => DATASET.publisher,
    // NBN Atlas takes this code. GBIF reads the license from eml.xml.
    [`${DCTERMS}license`]: () => 'CC-BY',
    [`${DCTERMS}rightsHolder`]: () => DATASET.rightsHolder,
    [`${DCTERMS}modified`]: (row) => formatUtcDate(row.modifiedAt),
  },
};
