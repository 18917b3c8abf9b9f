import type { Scale, Series } from './scales';

/** Rounds to a tenth of a point, which is finer than a pixel and keeps path strings short. */
function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 10) / 10;
}

/** Builds the SVG path through the non-null `values`. */
export function buildLinePath(values: Series, scaleX: Scale, scaleY: Scale): string {
  let path = '';
  values.forEach((value, index) => {
    if (value === null) return;
    const point = `${roundCoordinate(scaleX(index))} ${roundCoordinate(scaleY(value))}`;
    // The zero-length first segment draws a series of one value as a dot.
    path += path === '' ? `M${point}h0` : `L${point}`;
  });
  return path;
}

/** Closes `linePath`, which starts at x = `left`, along y = `bottom`. */
export function buildAreaPath(linePath: string, left: number, bottom: number): string {
  return linePath === '' ? '' : `${linePath}V${bottom}H${roundCoordinate(left)}Z`;
}

/** Builds a vertical segment of at least one point in length. Its stroke width makes it a bar. */
export function buildBarSegment(x: number, startY: number, endY: number): string {
  const visibleEndY = Math.abs(endY - startY) < 1 ? startY - 1 : endY;
  return `M${roundCoordinate(x)} ${roundCoordinate(startY)}V${roundCoordinate(visibleEndY)}`;
}

/** Builds one path with a bar from zero to each non-null, non-zero value. */
export function buildBarsPath(values: Series, scaleX: Scale, scaleY: Scale): string {
  const zeroY = scaleY(0);
  let path = '';
  values.forEach((value, index) => {
    if (value) path += buildBarSegment(scaleX(index), zeroY, scaleY(value));
  });
  return path;
}
