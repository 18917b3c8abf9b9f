import type { ScreenDefinition, ScreenFilter, ScreenInterpretation } from '@/services/api/screener';

export function createDefinition(query = ''): ScreenDefinition {
  return { query, ignoresSort: false, ignoresLimit: false };
}

export function isBlankDefinition({ query, trend, sector, filters }: ScreenDefinition): boolean {
  return query.trim() === '' && !trend && !sector && !filters;
}

/** Edits refer to the text that they were made on, so they survive only an addition to it. */
export function setQuery(definition: ScreenDefinition, query: string): ScreenDefinition {
  if (query.startsWith(definition.query)) return { ...definition, query, filters: undefined };
  const { trend, timeframe, sector } = definition;
  return { ...createDefinition(query), trend, timeframe, sector };
}

/** Gives a displayed filter a new number, or removes it if `value` is null. */
export function editFilter(
  definition: ScreenDefinition,
  filter: ScreenFilter,
  value: number | null,
): ScreenDefinition {
  const { metric, operator } = filter;
  const edits = definition.edits ?? [];
  const previousEdit = edits.find(
    (edit) =>
      edit.filter.metric === metric &&
      edit.filter.operator === operator &&
      edit.value === filter.value,
  );
  const edit = { filter: previousEdit?.filter ?? { metric, operator, value: filter.value }, value };
  return { ...definition, edits: [...edits.filter((item) => item !== previousEdit), edit] };
}

/** Clears the chip of `metric`, and removes the filters of the text that would replace it. */
export function clearChip(
  definition: ScreenDefinition,
  metric: 'trend' | 'sector',
  interpretation: ScreenInterpretation | undefined,
): ScreenDefinition {
  const textFilters = interpretation?.[definition[metric] ? 'overriddenFilters' : 'filters'] ?? [];
  return textFilters
    .filter((filter) => filter.metric === metric)
    .reduce<ScreenDefinition>((edited, filter) => editFilter(edited, filter, null), {
      ...definition,
      [metric]: undefined,
    });
}

/** Removes a displayed filter, whether it comes from the text or from a chip. */
export function removeFilter(
  definition: ScreenDefinition,
  filter: ScreenFilter,
  interpretation: ScreenInterpretation,
): ScreenDefinition {
  const { metric } = filter;
  const isFromChip = (metric === 'trend' || metric === 'sector') && definition[metric];
  return isFromChip
    ? clearChip(definition, metric, interpretation)
    : editFilter(definition, filter, null);
}

/** Returns the user's own words, unless chips or edits have changed what they mean. */
export function getScreenTitle(definition: ScreenDefinition, summary: string): string {
  const { query, edits = [], ...overrides } = definition;
  return edits.length > 0 || Object.values(overrides).some(Boolean) ? summary : query.trim();
}
