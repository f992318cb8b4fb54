export { collapseBlankLines } from './collapseBlankLines.js';
export { createExcerpt } from './createExcerpt.js';
