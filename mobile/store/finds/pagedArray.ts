const PAGE_SIZE = 64;

/** An immutable array in pages. A change copies only its own page, so results can be memoized by page. */
export type PagedArray<T> = readonly (readonly T[])[];

export function getElement<T>(pages: PagedArray<T>, index: number): T | undefined {
  return pages[Math.floor(index / PAGE_SIZE)]?.[index % PAGE_SIZE];
}

/** New indexes must follow the last one with no gap. */
export function setElements<T>(pages: PagedArray<T>, elementsByIndex: ReadonlyMap<number, T>): PagedArray<T> {
  const copiedPages: T[][] = [];
  const nextPages = pages.slice();
  elementsByIndex.forEach((element, index) => {
    const pageIndex = Math.floor(index / PAGE_SIZE);
    const page = (copiedPages[pageIndex] ??= pages[pageIndex]?.slice() ?? []);
    page[index % PAGE_SIZE] = element;
    nextPages[pageIndex] = page;
  });
  return nextPages;
}

/** Many times faster than `Array.prototype.flat`. */
export function joinPages<T>(pages: PagedArray<T>): T[] {
  return ([] as T[]).concat(...pages);
}
