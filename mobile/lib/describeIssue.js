import i18next from 'i18next';

/**
 * A Zod error map that translates an issue's code from the `validation` resources. A code with a
 * namespace, such as `attacks:errors.future`, is a resource key itself.
 *
 * @param {{ code: string, params?: { code: string } }} issue
 * @returns {string}
 */
export function describeIssue(issue) {
	const { code, ...values } = issue.params ?? { code: issue.code, maximum: issue.maximum };
	return i18next.t([code, 'invalid'], { ns: 'validation', replace: values });
}

/**
 * Validates one input outside a form.
 *
 * @param {import('zod/mini').ZodMiniType} schema
 * @param {unknown} value
 * @returns {string | undefined} The first issue, in the member's words.
 */
export function findInputError(schema, value) {
	return schema.safeParse(value, { error: describeIssue }).error?.issues[0].message;
}
