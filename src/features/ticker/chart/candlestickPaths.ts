import { buildBarSegment } from '@/components/charts/paths';
import type { Scale } from '@/components/charts/scales';
import type { Candle } from '@/services/api/market';

export type CandlestickPaths = { color: 'gain' | 'loss'; wicks: string; bodies: string };

/** Builds four paths for any number of `candles`: the wicks and the bodies of each direction. */
export function buildCandlestickPaths(
  candles: Candle[],
  scaleX: Scale,
  scaleY: Scale,
): CandlestickPaths[] {
  const rising: CandlestickPaths = { color: 'gain', wicks: '', bodies: '' };
  const falling: CandlestickPaths = { color: 'loss', wicks: '', bodies: '' };
  candles.forEach(({ o, h, l, c }, index) => {
    const paths = c >= o ? rising : falling;
    const x = scaleX(index);
    paths.wicks += buildBarSegment(x, scaleY(l), scaleY(h));
    paths.bodies += buildBarSegment(x, scaleY(o), scaleY(c));
  });
  return [rising, falling];
}
