export const CODE_LENGTH = 6;

const COMPLETE_CODE_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;

/**
 * Returns the code after the field's text changed from `previousCode` to `text`.
 *
 * A complete code that is pasted or autofilled, alone or inside a sentence, replaces the digits
 * that were there. A digit typed after a complete code starts a new one.
 */
export function parseCodeInput(text: string, previousCode: string): string {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const [completeCode] = COMPLETE_CODE_PATTERN.exec(insertedText) ?? [];
  const startsNewCode = previousCode.length === CODE_LENGTH && /\d/.test(insertedText);
  const source = completeCode ?? (startsNewCode ? insertedText : text);
  return source.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
