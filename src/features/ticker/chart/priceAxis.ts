import type { Extent, Scale } from '@/components/charts/scales';
import { formatNumber } from '@/lib/formatNumber';
import type { PriceLevels } from '@/lib/indicators';

const MAX_TICK_INTERVAL_COUNT = 7;
const TICK_STEP_MULTIPLES = [1, 2, 5];

export type AxisMark = {
  kind: 'tick' | 'support' | 'resistance';
  text: string;
  lineY: number;
  /** The centre of the label, which moves off `lineY` to clear its neighbours. */
  labelY: number;
};

type PriceAxisOptions = {
  extent: Extent;
  scaleY: Scale;
  levels: PriceLevels | null;
  labelHeight: number;
};

/** Lays out the labels of the price axis so that none overlap. Levels take priority over ticks. */
export function buildPriceAxis({
  extent,
  scaleY,
  levels,
  labelHeight,
}: PriceAxisOptions): AxisMark[] {
  function createMark(kind: AxisMark['kind'], price: number, digitCount: number): AxisMark {
    const y = scaleY(price);
    return { kind, text: formatNumber(price, digitCount), lineY: y, labelY: y };
  }

  const levelMarks = (['support', 'resistance'] as const).flatMap((kind) =>
    (levels?.[kind] ?? []).map((price) => createMark(kind, price, getLevelDigitCount(price))),
  );
  const separatedMarks = separateLabels(levelMarks, labelHeight);

  const { prices, digitCount } = getTicks(extent);
  const tickMarks = prices
    .map((price) => createMark('tick', price, digitCount))
    .filter((tick) =>
      separatedMarks.every((level) => Math.abs(level.labelY - tick.labelY) >= labelHeight),
    );
  return [...tickMarks, ...separatedMarks];
}

function getLevelDigitCount(price: number): number {
  if (price < 1) return 4;
  return price < 1000 ? 2 : 0;
}

/** Returns the round prices inside the extent, and the decimals that tell them apart. */
function getTicks({ min, max }: Extent): { prices: number[]; digitCount: number } {
  const minimumStep = (max - min) / MAX_TICK_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const multiple = TICK_STEP_MULTIPLES.find((value) => value * magnitude >= minimumStep) ?? 10;
  const step = multiple * magnitude;
  const firstIndex = Math.ceil(min / step);
  const tickCount = Math.floor(max / step) - firstIndex + 1;
  return {
    prices: Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * step),
    digitCount: step >= 1 ? 0 : Math.max(max < 1 ? 4 : 2, Math.ceil(-Math.log10(step))),
  };
}

/** Spreads the labels of `marks` at least `labelHeight` apart, each as near its line as fits. */
function separateLabels(marks: AxisMark[], labelHeight: number): AxisMark[] {
  let minimumY = labelHeight / 2;
  return [...marks]
    .sort((first, second) => first.lineY - second.lineY)
    .map((mark, index, sortedMarks) => {
      // A label moves up by half of the space that the labels below it lack.
      const missingSpace = Math.max(
        ...sortedMarks
          .slice(index)
          .map((lower, offset) => mark.lineY + offset * labelHeight - lower.lineY),
      );
      const labelY = Math.max(mark.lineY - missingSpace / 2, minimumY);
      minimumY = labelY + labelHeight;
      return { ...mark, labelY };
    });
}
