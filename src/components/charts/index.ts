export { ChartFrame } from './ChartFrame';
export { ChartLegend } from './ChartLegend';
export { LineChart } from './LineChart';
export { ReferenceLine } from './ReferenceLine';
export { SeriesArea } from './SeriesArea';
export { SeriesLine } from './SeriesLine';
export { Sparkline } from './Sparkline';
