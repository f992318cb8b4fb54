/**
 * A text that the app and the public pages both show. A section is rendered in this order:
 * `heading`, `paragraphs`, then `items` as a list. Both arrays are always present.
 *
 * @typedef {object} LegalDocument
 * @property {string} title
 * @property {string} summary
 * @property {{ heading: string, paragraphs: string[], items: string[] }[]} sections
 */

export * from './accountDeletion.js';
export * from './communityGuidelines.js';
export * from './privacyPolicy.js';
export * from './statements.js';
export * from './support.js';
