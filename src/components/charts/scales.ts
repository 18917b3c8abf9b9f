/** Maps a data value or an index to a coordinate in points. */
export type Scale = (value: number) => number;

export type Extent = { min: number; max: number };

/** Values in time order. null marks an index without a value, such as an indicator's warm-up. */
export type Series = readonly (number | null)[];

/** Returns the smallest and the largest value of all of `seriesList`. */
export function getExtent(seriesList: readonly Series[]): Extent {
  let min = Infinity;
  let max = -Infinity;
  for (const series of seriesList) {
    series.forEach((value) => {
      if (value === null) return;
      if (value < min) min = value;
      if (value > max) max = value;
    });
  }
  return { min, max };
}

/** Maps `min` to `start` and `max` to `end`. An extent of one value maps to the midpoint. */
export function createLinearScale({ min, max }: Extent, start: number, end: number): Scale {
  if (max <= min) return () => (start + end) / 2;
  const slope = (end - start) / (max - min);
  return (value) => start + (value - min) * slope;
}

/** Spreads the indexes of `count` values evenly from `start` to `end`. */
export function createIndexScale(count: number, start: number, end: number): Scale {
  return createLinearScale({ min: 0, max: count - 1 }, start, end);
}
