import { displayNameSchema } from '@fernshade/core/schemas';
import * as z from 'zod/mini';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const requiredNameSchema = z.object({ displayName: displayNameSchema });
const optionalNameSchema = z.object({
	displayName: z.pipe(z.string().check(z.trim()), z.union([z.literal(''), displayNameSchema])),
});

/**
 * Runs the form of `DisplayNameField`.
 *
 * @returns {{ control: object, saveName: () => Promise<boolean> }} `saveName` resolves to false, and
 *   shows the error, for an invalid name. A member without a name may leave the field empty.
 */
export function useDisplayNameForm() {
	const { displayName } = useProfile();
	const updateProfile = useUpdateProfile();
	const form = useSchemaForm(displayName ? requiredNameSchema : optionalNameSchema, {
		displayName: displayName ?? '',
	});

	async function saveName() {
		await form.handleSubmit((changes) => changes.displayName && updateProfile(changes))();
		return !form.getFieldState('displayName').invalid;
	}

	return { control: form.control, saveName };
}
