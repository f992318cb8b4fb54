export { createExcerpt } from './createExcerpt.js';
