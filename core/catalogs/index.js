export * from './chips.js';
export * from './labels.js';
export * from './medications.js';
export * from './nameKey.js';
