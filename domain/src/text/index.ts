/** Reduces text to lower-case words without accents, apostrophes, hyphens or hybrid signs. */
export function splitSearchWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['‘’ʼ`\u00ad\u200b]/g, '')
    .split(/[\s×.,;:!?/&#()[\]"“”‐-―-]+/)
    .filter((word) => word !== '' && word !== 'x');
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
