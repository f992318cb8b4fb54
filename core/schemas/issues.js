/**
 * Adds a coded issue inside a Zod check. Forms translate `code`, interpolating the other values.
 *
 * @param {{ value: unknown, issues: object[] }} context - The argument of `z.check`.
 * @param {{ code: string, path?: string[] }} issue - Further keys become `params`.
 */
export function addIssue(context, { path, ...params }) {
	context.issues.push({ code: 'custom', input: context.value, path, params, continue: true });
}

/**
 * Describes Zod issues by path, code and limit. It never quotes the input, so it is safe to log.
 *
 * @param {object[]} issues
 * @returns {string} For example `helpedNote: too_long (maximum 500)`.
 */
export function formatIssues(issues) {
	return issues
		.slice(0, 5)
		.map((issue) => {
			const details = { ...issue, ...issue.params };
			const limits = ['expected', 'format', 'values', 'minimum', 'maximum']
				.filter((key) => details[key] !== undefined)
				.map((key) => `${key} ${details[key]}`);
			const suffix = limits.length > 0 ? ` (${limits.join(', ')})` : '';
			return `${issue.path.join('.') || 'value'}: ${details.code}${suffix}`;
		})
		.join('; ');
}
