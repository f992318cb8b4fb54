export { createCsvExportTask, serializeLogCsv } from './csvExport.js';
export { createJsonExportTask, serializeLogJson } from './jsonExport.js';
