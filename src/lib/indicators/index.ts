export { computeMacd, type MacdSeries } from './macd';
export { computeSma, type IndicatorSeries } from './movingAverages';
export { findPriceLevels, type PriceLevels } from './priceLevels';
export { computeRsi } from './rsi';
