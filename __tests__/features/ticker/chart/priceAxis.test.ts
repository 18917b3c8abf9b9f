import { createLinearScale } from '@/components/charts/scales';
import { buildPriceAxis } from '@/features/ticker/chart/priceAxis';
import type { PriceLevels } from '@/lib/indicators';

const LABEL_HEIGHT = 16;

function buildAxis(min: number, max: number, levels: PriceLevels | null = null) {
  const extent = { min, max };
  const scaleY = createLinearScale(extent, 200, 10);
  return buildPriceAxis({ extent, scaleY, levels, labelHeight: LABEL_HEIGHT });
}

test.each([
  [283, 361, ['300', '320', '340', '360']],
  [641_000, 719_000, ['660,000', '680,000', '700,000']],
  [0.0381, 0.0459, ['0.0400', '0.0420', '0.0440']],
  [101.2, 102.9, ['101.50', '102.00', '102.50']],
])('prices from %p to %p get round ticks', (min, max, expected) => {
  expect(buildAxis(min, max).map(({ text }) => text)).toEqual(expected);
});

test.each([
  ['in the middle', { support: [319.9, 319.8], resistance: [320, 320.1] }],
  ['at the top', { support: [360.7, 360.6], resistance: [360.9, 361] }],
  ['in two pairs', { support: [301, 300], resistance: [340, 341] }],
])('labels do not overlap when the levels cluster %s', (_name, levels) => {
  const centers = buildAxis(283, 361, levels)
    .map(({ labelY }) => labelY)
    .sort((first, second) => first - second);

  const gaps = centers.slice(1).map((center, index) => center - centers[index]!);
  expect(Math.min(...gaps)).toBeGreaterThan(LABEL_HEIGHT - 0.001);
});

test('a level replaces the tick that it would cover', () => {
  const marks = buildAxis(283, 361, { support: [319.5], resistance: [] });

  expect(marks.map(({ text }) => text)).toEqual(['300', '340', '360', '319.50']);
});
