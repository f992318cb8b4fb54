import { displayNameSchema } from '@fernshade/core/schemas';
import * as z from 'zod/mini';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const formSchema = z.object({ displayName: displayNameSchema });

/**
 * Runs the form of `DisplayNameField`.
 *
 * @returns {{ control: object, saveName: () => Promise<boolean> }} `saveName` resolves to false, and
 *   shows the error, for an invalid name. A member without a name may leave the field empty.
 */
export function useDisplayNameForm() {
	const { displayName } = useProfile();
	const updateProfile = useUpdateProfile();
	const form = useSchemaForm(formSchema, { displayName: displayName ?? '' });

	async function saveName() {
		if (displayName === null && form.getValues('displayName').trim() === '') {
			form.clearErrors();
			return true;
		}
		await form.handleSubmit((changes) => updateProfile(changes))();
		return !form.getFieldState('displayName').invalid;
	}

	return { control: form.control, saveName };
}
