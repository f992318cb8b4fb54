export { getLastEventTime, isAttackOverdue, listAttackDates } from './attacks.js';
export { computeStatistics } from './computeStatistics.js';
export { getEarlySignsByAttackId, resolveEarlySigns } from './earlySigns.js';
export { getMedicationNotice, reachesNoticeThreshold } from './medicationNotice.js';
export { getPeakPain, getPeakPainByAttackId } from './pain.js';
export { getLatestPressureDrop } from './pressure.js';
export * from './thresholds.js';
