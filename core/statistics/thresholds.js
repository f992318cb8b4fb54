import { DAY_MS, HOUR_MS } from '../time/index.js';

export const OVERDUE_ATTACK_MS = 72 * HOUR_MS;
export const EARLY_SIGN_WINDOW_MS = 24 * HOUR_MS;

export const NOTICE_DAY_THRESHOLD = 10;
export const NOTICE_MONTH_COUNT = 3;
export const NOTICE_DISMISSAL_MS = 30 * DAY_MS;

export const MIN_RATED_DOSE_COUNT = 3;
export const MIN_PATTERN_ATTACK_COUNT = 3;
export const TOP_CHIP_COUNT = 5;

/** The log's first month counts toward averages only if its entries begin by this day. */
export const MAX_FIRST_ENTRY_DAY = 7;

export const MIN_PERIOD_COUNT = 2;
export const CYCLE_WINDOW_DAYS_BEFORE = 2;
export const CYCLE_WINDOW_DAYS_AFTER = 3;
export const CYCLE_COVERAGE_DAYS_AFTER = 45;

export const PRESSURE_DROP_PASCALS = 500;
export const PRESSURE_DROP_WINDOW_MS = 24 * HOUR_MS;
