import { displayNameSchema } from '@fernshade/core/schemas';
import * as z from 'zod/mini';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const optionalNameSchema = z.object({
	displayName: z.pipe(z.string().check(z.trim()), z.union([z.literal(''), displayNameSchema])),
});

/**
 * Runs the form of `DisplayNameField`.
 *
 * @returns {{ control: object, saveName: () => Promise<boolean> }} `saveName` resolves to false, and
 *   shows the error, for an invalid name. An empty field removes the name.
 */
export function useDisplayNameForm() {
	const { displayName } = useProfile();
	const updateProfile = useUpdateProfile();
	const form = useSchemaForm(optionalNameSchema, { displayName: displayName ?? '' });

	async function applyValues(values) {
		if (values.displayName || displayName)
			await updateProfile({ displayName: values.displayName || null });
	}

	async function saveName() {
		await form.handleSubmit(applyValues)();
		return !form.getFieldState('displayName').invalid;
	}

	return { control: form.control, saveName };
}
