export * from './chips.js';
export * from './labels.js';
export * from './medicationKeys.js';
export * from './medications.js';
export * from './medicationSearch.js';
export * from './nameKey.js';
