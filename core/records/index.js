// What is known about records without validating them. Start-up reads these and need not load Zod.
export * from './trackingLog.js';

export const MIN_YEAR = 1950;
export const MAX_YEAR = 2199;
export const MAX_PAIN_LEVEL = 10;
export const HELPED_VALUES = ['yes', 'no', 'unsure'];
export const DISABILITY_LEVELS = ['none', 'partial', 'complete'];
