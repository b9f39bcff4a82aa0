export { formatCsv } from './csv.ts';
export { formatGeoJson } from './geoJson.ts';
