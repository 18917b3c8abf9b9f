import { buildAreaPath, buildBarsPath, buildLinePath } from '@/components/charts/paths';
import {
  createIndexScale,
  createLinearScale,
  getExtent,
  type Extent,
  type Scale,
} from '@/components/charts/scales';
import type { ColorName } from '@/theme';

import { buildCandlestickPaths, type CandlestickPaths } from './candlestickPaths';
import type { ChartData } from './chartData';
import { buildPriceAxis, type AxisMark } from './priceAxis';

export const PLOT_HEIGHT = 252;
const PRICE_TOP = 16;
const PRICE_BOTTOM = 204;
const VOLUME_TOP = 218;

const AXIS_GAP = 6;
const LABEL_HEIGHT = 16;
const LABEL_CHARACTER_WIDTH = 7.6;
const BAR_WIDTH_FRACTION = 0.7;
const MAX_BAR_WIDTH = 10;

export type ChartPoint = { x: number; y: number };

/** A price chart in points: SVG paths, axis labels, and the position of each close. */
export type ChartGeometry = {
  plotWidth: number;
  barWidth: number;
  labelHeight: number;
  points: ChartPoint[];
  axisMarks: AxisMark[];
  linePath: string;
  areaPath: string;
  volumePath: string;
  candlesticks: CandlestickPaths[];
  movingAverages: { label: string; color: ColorName; path: string }[];
};

export function buildChartGeometry(
  data: ChartData,
  width: number,
  fontScale: number,
): ChartGeometry {
  const { candles, levels, showsCandlesticks } = data;
  const extent = getPriceExtent(data);
  const scaleY = createLinearScale(extent, PRICE_BOTTOM, PRICE_TOP);
  const labelHeight = LABEL_HEIGHT * fontScale;
  const axisMarks = buildPriceAxis({ extent, scaleY, levels, labelHeight });

  const plotWidth = width - getAxisWidth(axisMarks, fontScale);
  const barWidth = Math.min((plotWidth / candles.length) * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH);
  const inset = Math.max(barWidth / 2, 1);
  const scaleX = createIndexScale(candles.length, inset, plotWidth - inset);

  const closes = candles.map((candle) => candle.c);
  const linePath = showsCandlesticks ? '' : buildLinePath(closes, scaleX, scaleY);
  return {
    plotWidth,
    barWidth,
    labelHeight,
    points: closes.map((close, index) => ({ x: scaleX(index), y: scaleY(close) })),
    axisMarks,
    linePath,
    areaPath: buildAreaPath(linePath, scaleX(0), VOLUME_TOP),
    volumePath: buildVolumePath(data, scaleX),
    candlesticks: showsCandlesticks ? buildCandlestickPaths(candles, scaleX, scaleY) : [],
    movingAverages: data.movingAverages.map(({ label, color, values }) => ({
      label,
      color,
      path: buildLinePath(values, scaleX, scaleY),
    })),
  };
}

function getPriceExtent({ candles, showsCandlesticks, movingAverages, levels }: ChartData): Extent {
  const prices = showsCandlesticks
    ? [candles.map((candle) => candle.l), candles.map((candle) => candle.h)]
    : [candles.map((candle) => candle.c)];
  const { min, max } = getExtent([
    ...prices,
    ...movingAverages.map(({ values }) => values),
    levels?.support ?? [],
    levels?.resistance ?? [],
  ]);
  // The margin gives a constant price an axis.
  return { min: min * 0.9995, max: max * 1.0005 };
}

function getAxisWidth(marks: AxisMark[], fontScale: number): number {
  const characterCount = Math.max(0, ...marks.map(({ text }) => text.length));
  return AXIS_GAP + Math.ceil(characterCount * LABEL_CHARACTER_WIDTH * fontScale);
}

function buildVolumePath({ candles }: ChartData, scaleX: Scale): string {
  const volumes = candles.map((candle) => candle.v);
  const scaleY = createLinearScale(getExtent([volumes, [0]]), PLOT_HEIGHT, VOLUME_TOP);
  return buildBarsPath(volumes, scaleX, scaleY);
}
