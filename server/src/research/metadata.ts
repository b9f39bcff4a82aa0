import { create } from 'xmlbuilder2';
import { DATASET } from './dataset.ts';
import { formatUtcDate } from './eventDate.ts';
import type { Table } from './table.ts';

export interface Publication {
  publicUrl: string;
  contactEmail: string;
}

function serializeXml(document: object): string {
  return create({ encoding: 'UTF-8' }, document).end({ prettyPrint: true });
}

function describeTable({ rowType, fileName, columns }: Table<never>, idElement: 'id' | 'coreid') {
  const fields = Object.keys(columns).map((term, index) => ({ '@index': index, '@term': term }));
  return {
    '@rowType': rowType,
    '@encoding': 'UTF-8',
    '@ignoreHeaderLines': 1,
    '@fieldsTerminatedBy': ',',
    '@fieldsEnclosedBy': '"',
    '@linesTerminatedBy': '\\n',
    files: { location: fileName },
    [idElement]: { '@index': 0 },
    // An extension's first column only refers to the core; it is not one of the extension's terms.
    field: idElement === 'id' ? fields : fields.slice(1),
  };
}

export function buildMetaXml(core: Table<never>, extensions: Table<never>[]): string {
  return serializeXml({
    archive: {
      '@xmlns': 'http://rs.tdwg.org/dwc/text/',
      '@metadata': 'eml.xml',
      core: describeTable(core, 'id'),
      extension: extensions.map((extension) => describeTable(extension, 'coreid')),
    },
  });
}

/** GBIF's metadata profile fixes the order of these elements. */
export function buildEmlXml({ publicUrl, contactEmail }: Publication): string {
  const party = { organizationName: DATASET.publisher, electronicMailAddress: contactEmail };
  return serializeXml({
    'eml:eml': {
      '@xmlns:eml': 'https://eml.ecoinformatics.org/eml-2.2.0',
      '@packageId': `${publicUrl}/research/occurrences.zip`,
      '@system': publicUrl,
      '@scope': 'system',
      '@xml:lang': 'en',
      dataset: {
        title: DATASET.title,
        creator: party,
        metadataProvider: party,
        pubDate: formatUtcDate(new Date()),
        language: 'en',
        abstract: {
          para:
            'Casual observations of trees, shared by users of the Leafmark field guide to UK trees. ' +
            'Each recorder chose the species, from the guide or from the suggestions of an image classifier; ' +
            'no record has been reviewed. Doubtful records have qualityFlags in dynamicProperties. ' +
            'A tree is marked as planted or wild only where its recorder said so, and the absence ' +
            'of a record does not imply the absence of a species. Recorders may round coordinates to 0.01 degrees.',
        },
        intellectualRights: {
          para: {
            '#': 'This dataset is licensed under ',
            ulink: {
              '@url': DATASET.licenseUrl,
              citetitle: 'Creative Commons Attribution (CC-BY) 4.0 License',
            },
          },
        },
        contact: party,
      },
    },
  });
}
