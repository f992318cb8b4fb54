export { ImportError } from './ImportError.js';
export { DATE_ORDERS } from './migraineBuddy/startTimes.js';
export { createImportTask, MAX_IMPORT_BYTES, parseImportText } from './parseImportText.js';
export { listFileRecords, planImport, SETTING_TYPES } from './planImport.js';
export { summarizeImport } from './summarizeImport.js';
