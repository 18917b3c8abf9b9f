type TextSegment =
  { type: 'text' | 'figure'; text: string } | { type: 'citation'; cardNumber: number };

/** Matches "[n]", and the word before it if that word has a digit. */
const CITATION_PATTERN = /([^\s[\]()]*\d[^\s[\]()]*)? ?\[(\d+)\]/g;

/** Splits `text` at its citations. A bracketed number outside 1..`cardCount` stays plain text. */
export function parseCitations(text: string, cardCount: number): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const match of text.matchAll(CITATION_PATTERN)) {
    const [matchedText, figure = '', digits] = match;
    const cardNumber = Number(digits);
    if (cardNumber < 1 || cardNumber > cardCount) continue;
    segments.push(
      { type: 'text', text: text.slice(offset, match.index) },
      { type: 'figure', text: figure },
      { type: 'citation', cardNumber },
    );
    offset = match.index + matchedText.length;
  }
  segments.push({ type: 'text', text: text.slice(offset) });
  return segments.filter((segment) => segment.type === 'citation' || segment.text !== '');
}
