import { buildAreaPath, buildBarsPath, buildLinePath } from '@/components/charts/paths';
import { createIndexScale, createLinearScale, getExtent } from '@/components/charts/scales';

const scaleX = createIndexScale(3, 0, 100);
const scaleY = createLinearScale({ min: 0, max: 10 }, 50, 0);

test('a line starts at its first non-null value', () => {
  expect(buildLinePath([null, 0, 10], scaleX, scaleY)).toBe('M50 50h0L100 0');
});

test('a constant series is drawn through the middle of the plot', () => {
  const values = [7, 7, 7];

  const path = buildLinePath(values, scaleX, createLinearScale(getExtent([values]), 50, 0));

  expect(path).toBe('M0 25h0L50 25L100 25');
});

test('a series without values has no area', () => {
  expect(buildAreaPath(buildLinePath([], scaleX, scaleY), 0, 50)).toBe('');
});

test('a tiny value gets a visible bar, and zero gets none', () => {
  expect(buildBarsPath([0.01, 0, 10], scaleX, scaleY)).toBe('M0 50V49M100 50V0');
});
