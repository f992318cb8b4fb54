import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { describeIssue } from '@/lib/describeIssue';

/**
 * Creates a react-hook-form form whose Zod issues appear in the member's words.
 *
 * @param {import('zod/mini').ZodMiniType} schema
 * @param {object} defaultValues
 * @returns {import('react-hook-form').UseFormReturn}
 */
export function useSchemaForm(schema, defaultValues) {
	return useForm({ defaultValues, resolver: zodResolver(schema, { error: describeIssue }) });
}
