type TextSegment =
  | { type: 'text'; text: string }
  | { type: 'citation'; figure: string; cardNumber: number; punctuation: string };

const MONTH = '(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
/** A date, or any word that has a digit. */
const FIGURE = String.raw`${MONTH} \d+(?:, \d{4})?|[^\s[\]()]*\d[^\s[\]()]*`;
/** Matches "[n]" with the figure before it and the punctuation after it. */
const CITATION_PATTERN = new RegExp(String.raw`(${FIGURE})? ?\[(\d+)\]([.,;:)]*)`, 'g');

/** Splits `text` at its citations. A bracketed number outside 1..`cardCount` stays plain text. */
export function parseCitations(text: string, cardCount: number): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const match of text.matchAll(CITATION_PATTERN)) {
    const [matchedText, figure = '', digits, punctuation = ''] = match;
    const cardNumber = Number(digits);
    if (cardNumber < 1 || cardNumber > cardCount) continue;
    segments.push(
      { type: 'text', text: text.slice(offset, match.index) },
      { type: 'citation', figure, cardNumber, punctuation },
    );
    offset = match.index + matchedText.length;
  }
  segments.push({ type: 'text', text: text.slice(offset) });
  return segments.filter((segment) => segment.type === 'citation' || segment.text !== '');
}
