type Cell = string | number | null | undefined;

/** One data file of the archive. Its CSV header and its entry in meta.xml both come from `columns`. */
export interface Table<Row> {
  fileName: string;
  rowType: string;
  /** Keyed by term URI. The first column is the occurrence's id. */
  columns: Record<string, (row: Row) => Cell>;
}

export const DWC = 'http://rs.tdwg.org/dwc/terms/';
export const DCTERMS = 'http://purl.org/dc/terms/';
export const NBN = 'http://data.nbn.org/nbn/terms/';
