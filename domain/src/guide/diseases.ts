import diseases from '../../data/diseases.json' with { type: 'json' };
import { getGenus, type Species } from '../catalogue/index.ts';

/** A disease or a pest. */
interface Disease {
  name: string;
  /** Species ids, or genera for all their species. */
  hosts: string[];
  signs: string;
  /** What the person who finds it must do or avoid. */
  precaution?: string;
}

export const REPORTING_URLS = {
  greatBritain: 'https://treealert.forestresearch.gov.uk/',
  northernIreland: 'https://www.daera-ni.gov.uk/articles/forests-and-parks-pests-and-diseases-look-out',
};

export function getDiseases(species: Species): Disease[] {
  return diseases.filter(({ hosts }) => hosts.includes(species.id) || hosts.includes(getGenus(species)));
}
