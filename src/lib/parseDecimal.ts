const COMMA_GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const POINT_GROUPED_NUMBER = /^[1-9]\d{0,2}(\.\d{3})+,\d*$/;
const UNGROUPED_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/** Many keypads offer only a comma, so it is a decimal mark unless it groups thousands. */
export function parseDecimal(text: string): number | null {
  if (COMMA_GROUPED_NUMBER.test(text)) return Number(text.replaceAll(',', ''));
  if (POINT_GROUPED_NUMBER.test(text)) return Number(text.replaceAll('.', '').replace(',', '.'));
  return UNGROUPED_NUMBER.test(text) ? Number(text.replace(',', '.')) : null;
}
