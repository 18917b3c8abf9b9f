import {
  clearChip,
  createDefinition,
  editFilter,
  getScreenTitle,
  removeFilter,
  setQuery,
} from '@/features/screener/screenDefinition';

import { buildInterpretation, QUERY, RSI_FILTER, SECTOR_FILTER } from './screenerFixtures';

const DEFINITION = createDefinition(QUERY);
const EDITED_DEFINITION = editFilter(DEFINITION, RSI_FILTER, 35);
const SECTOR_REMOVAL = { filter: { metric: 'sector', value: ['Technology'] }, value: null };

test('a second edit of a filter replaces the first', () => {
  const { edits } = editFilter(EDITED_DEFINITION, { ...RSI_FILTER, value: 35 }, 40);

  expect(edits).toEqual([{ filter: { metric: 'rsi', operator: 'lt', value: 30 }, value: 40 }]);
});

test('edits survive an addition to the text', () => {
  expect(setQuery(EDITED_DEFINITION, `${QUERY} near support`).edits).toHaveLength(1);
});

test('other text discards the edits and keeps the chips', () => {
  const definition = setQuery({ ...EDITED_DEFINITION, trend: 'up' }, 'oversold banks');

  expect(definition).toEqual({ ...createDefinition('oversold banks'), trend: 'up' });
});

test('clearing a chip removes the filter of the text', () => {
  expect(clearChip(DEFINITION, 'sector', buildInterpretation()).edits).toMatchObject([
    SECTOR_REMOVAL,
  ]);
});

test('clearing a chip also removes the filter that it had replaced', () => {
  const interpretation = buildInterpretation({ filters: [], overriddenFilters: [SECTOR_FILTER] });

  const definition = clearChip({ ...DEFINITION, sector: 'Energy' }, 'sector', interpretation);

  expect(definition).toMatchObject({ sector: undefined, edits: [SECTOR_REMOVAL] });
});

test('removing the filter of a chip clears that chip', () => {
  const definition = removeFilter(
    { ...createDefinition(), sector: 'Technology' },
    SECTOR_FILTER,
    buildInterpretation(),
  );

  expect(definition).toEqual(createDefinition());
});

test.each([
  [DEFINITION, QUERY],
  [EDITED_DEFINITION, 'Summary'],
  [{ ...DEFINITION, trend: 'up' as const }, 'Summary'],
])('the title of %j is "%s"', (definition, expectedTitle) => {
  expect(getScreenTitle(definition, 'Summary')).toBe(expectedTitle);
});
