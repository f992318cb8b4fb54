export * from './community.js';
export * from './startTestServer.js';
export * from './testClient.js';
export * from './testClock.js';
export * from './testDatabase.js';
