export * from './community.js';
export * from './findTablesContaining.js';
export * from './pressure.js';
export * from './startTestServer.js';
export * from './syncRequests.js';
export * from './testClient.js';
export * from './testClock.js';
export * from './testDatabase.js';
