/** The time at which every check starts: Tuesday at 11:00 ET, with the market open. */
export const START_TIME = '2027-01-12T16:00:00Z';
export const PREVIOUS_TRADING_DATE = '2027-01-11';
export const INGEST_TOKEN = 'acceptance-ingest-token';
