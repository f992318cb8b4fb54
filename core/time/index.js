export * from './calendarDate.js';
export * from './duration.js';
export * from './eventTime.js';
