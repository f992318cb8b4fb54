import { clsx } from 'clsx';
import { twMerge } from 'tailwind-merge';

/**
 * Joins class names. Of two conflicting Tailwind classes the later one wins.
 *
 * @param {...import('clsx').ClassValue} classValues
 * @returns {string}
 */
export const cn = (...classValues) => twMerge(clsx(classValues));
