/** About seven lines on a phone. */
const MAX_PARAGRAPH_LENGTH = 290;

/** Breaks `text` between sentences. */
export function splitParagraphs(text: string): string[] {
  const paragraphs: string[] = [];
  for (const sentence of text.split(/(?<=\.) (?=[A-Z'])/)) {
    const isWithinLimit = (paragraphs.at(-1)?.length ?? Infinity) + sentence.length < MAX_PARAGRAPH_LENGTH;
    paragraphs.push(isWithinLimit ? `${paragraphs.pop()} ${sentence}` : sentence);
  }
  return paragraphs;
}
