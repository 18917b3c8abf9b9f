import { formatTradingDate } from '@/lib/formatDate';
import {
  formatCompactDollars,
  formatDollars,
  formatNumber,
  formatPercent,
  formatSignedPercent,
  MISSING_VALUE,
} from '@/lib/formatNumber';
import type { ExplanationTerm } from '@/services/api/assistant';
import type { Fundamentals } from '@/services/api/market';

const NOT_AVAILABLE = 'Not available';

const REPORT_TIMINGS = {
  beforeOpen: 'Before the open',
  duringMarket: 'During market hours',
  afterClose: 'After the close',
};

type FundamentalTile = {
  term: ExplanationTerm;
  label: string;
  value: string;
  caption: string;
};

/** Returns the tiles in rows of two. */
export function buildTileRows(fundamentals: Fundamentals): FundamentalTile[][] {
  return [
    [buildPeTile(fundamentals), buildRevenueGrowthTile(fundamentals)],
    [buildLastEarningsTile(fundamentals), buildNextReportTile(fundamentals)],
    [buildMarketCapTile(fundamentals), buildDividendYieldTile(fundamentals)],
  ];
}

function buildPeTile({ pe, sectorMedianPe, trailingEps }: Fundamentals): FundamentalTile {
  const tile = { term: 'pe', label: 'P/E ratio', value: formatNumber(pe, 1) } as const;
  if (pe === null) {
    return {
      ...tile,
      caption: trailingEps === null ? NOT_AVAILABLE : 'No profit in the last year',
    };
  }
  if (sectorMedianPe === null) return { ...tile, caption: 'Price over earnings' };
  return { ...tile, caption: `Sector median ${formatNumber(sectorMedianPe, 1)}` };
}

function buildRevenueGrowthTile({ revenueGrowthYoY }: Fundamentals): FundamentalTile {
  return {
    term: 'revenueGrowth',
    label: 'Revenue growth',
    value: formatSignedPercent(revenueGrowthYoY, 1),
    caption: revenueGrowthYoY === null ? NOT_AVAILABLE : 'vs. a year ago',
  };
}

function buildLastEarningsTile({
  lastEps,
  epsEstimate,
  lastEarningsDate,
}: Fundamentals): FundamentalTile {
  const tile = { term: 'eps', label: 'Last earnings', value: formatDollars(lastEps) } as const;
  if (lastEps === null || lastEarningsDate === null) return { ...tile, caption: NOT_AVAILABLE };
  const comparison = compareWithEstimate(lastEps, epsEstimate);
  return { ...tile, caption: `${comparison}\nPer share · ${formatTradingDate(lastEarningsDate)}` };
}

/** Compares at the displayed precision, so that $2.00 never "beats" $2.00. */
function compareWithEstimate(eps: number, estimate: number | null): string {
  if (estimate === null) return 'No estimate';
  const estimateText = formatDollars(estimate);
  if (formatDollars(eps) === estimateText) return `Met ${estimateText} estimate`;
  return `${eps > estimate ? 'Beat' : 'Missed'} ${estimateText} estimate`;
}

function buildNextReportTile({
  nextEarningsDate,
  nextEarningsTiming,
}: Fundamentals): FundamentalTile {
  const tile = { term: 'earningsDate', label: 'Next report' } as const;
  if (nextEarningsDate === null) return { ...tile, value: MISSING_VALUE, caption: 'No date yet' };
  return {
    ...tile,
    value: formatTradingDate(nextEarningsDate),
    caption: nextEarningsTiming ? REPORT_TIMINGS[nextEarningsTiming] : 'Time not announced',
  };
}

function buildMarketCapTile({ marketCap }: Fundamentals): FundamentalTile {
  return {
    term: 'marketCap',
    label: 'Market cap',
    value: formatCompactDollars(marketCap),
    caption: marketCap === null ? NOT_AVAILABLE : 'Value of all shares',
  };
}

function buildDividendYieldTile({ dividendYield }: Fundamentals): FundamentalTile {
  return {
    term: 'dividendYield',
    label: 'Dividend yield',
    value: formatPercent(dividendYield, 2),
    caption: dividendYield ? 'Paid per year' : 'None reported',
  };
}
