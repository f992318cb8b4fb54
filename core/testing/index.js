export * from './migraineBuddyCsv.js';
export * from './recordBuilders.js';
