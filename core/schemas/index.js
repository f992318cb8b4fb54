export * from './community.js';
export * from './fields.js';
export * from './issues.js';
export * from './profile.js';
export * from './records.js';
export * from './signIn.js';
export * from './sync.js';
export * from './trackingLog.js';
