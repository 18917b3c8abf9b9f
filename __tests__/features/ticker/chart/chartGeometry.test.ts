import { buildChartData } from '@/features/ticker/chart/chartData';
import { buildChartGeometry, PLOT_HEIGHT } from '@/features/ticker/chart/chartGeometry';
import { buildDailyCandles, REFERENCE_CLOSES } from '@tests/support/market';

function buildGeometry(closes: number[], fontScale = 1) {
  const items = buildDailyCandles(closes);
  const preferences = { ma20: true, ma50: true, ma200: true, levels: true, candlesticks: false };
  const data = buildChartData(
    { range: '1Y', interval: '1d', warmupCount: 0, items },
    items,
    preferences,
  );
  return buildChartGeometry(data!, 358, fontScale);
}

test.each([
  ['a year of prices', REFERENCE_CLOSES],
  ['a constant price', [50, 50, 50]],
  ['a single candle', [50]],
  ['a price under a dollar', [0.04, 0.0449]],
])('every point of %s lies inside the plot', (_name, closes) => {
  const { points, plotWidth } = buildGeometry(closes);

  const innerPoints = points.filter(
    ({ x, y }) => x > 0 && x < plotWidth && y > 0 && y < PLOT_HEIGHT,
  );
  expect(innerPoints).toHaveLength(closes.length);
});

test('the plot narrows to fit longer axis labels', () => {
  expect(buildGeometry([650_000, 700_000]).plotWidth).toBeLessThan(
    buildGeometry([65, 70]).plotWidth,
  );
});

test('the plot narrows to fit larger text', () => {
  expect(buildGeometry([65, 70], 1.5).plotWidth).toBeLessThan(buildGeometry([65, 70]).plotWidth);
});
