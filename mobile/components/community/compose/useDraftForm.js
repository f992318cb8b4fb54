import { postDraftSchema } from '@fernshade/core/schemas';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useServices } from '@/context/ServicesContext';
import { useAccount } from '@/context/SessionContext';
import { createDraftWriter } from '@/database/draftRepository';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { reportFailedWrite } from '@/lib/reportFailedWrite';

/**
 * Runs the Compose form and stores each change on the device. The draft's id is stored with it, so
 * a retry after a restart is still idempotent.
 *
 * @param {{ draftKey: string, editedPost?: object, hasPostedAnonymously?: boolean }} target
 * @param {{ id: string, body: string, anonymous: boolean } | null} storedDraft
 * @returns {{ form: object, values: object, hasDraft: boolean, reserveDraftId: () => Promise<string>,
 *   renewDraftId: () => Promise<string>, deleteDraft: () => Promise<void> }}
 */
export function useDraftForm({ draftKey, editedPost, hasPostedAnonymously }, storedDraft) {
	const { database } = useAccount();
	const { generateUuid } = useServices();
	const [writeDraft] = useState(() => createDraftWriter(database, draftKey));
	const draftIdRef = useRef(storedDraft?.id);
	const initialBody = editedPost?.body ?? '';
	const startsAnonymous = editedPost
		? editedPost.author.type === 'anonymous'
		: hasPostedAnonymously;
	const form = useSchemaForm(postDraftSchema, {
		body: storedDraft?.body ?? initialBody,
		anonymous: Boolean(startsAnonymous || storedDraft?.anonymous),
	});
	const values = useWatch({ control: form.control });
	const isDraftText = (body) => !['', initialBody].includes(body.trim());

	async function reserveDraftId() {
		draftIdRef.current ??= generateUuid();
		const draft = { ...form.getValues(), id: draftIdRef.current };
		await writeDraft(isDraftText(draft.body) ? draft : null).catch(reportFailedWrite);
		return draft.id;
	}

	function renewDraftId() {
		draftIdRef.current = null;
		return reserveDraftId();
	}

	const saveChanges = useEffectEvent(reserveDraftId);
	useEffect(() => void saveChanges(), [values.body, values.anonymous]);

	// A reloaded thread can reveal an anonymous post that the member made on another device.
	const { setValue } = form;
	useEffect(() => {
		if (startsAnonymous) setValue('anonymous', true);
	}, [startsAnonymous, setValue]);

	return {
		form,
		values,
		hasDraft: isDraftText(values.body),
		reserveDraftId,
		renewDraftId,
		deleteDraft: () => writeDraft(null).catch(reportFailedWrite),
	};
}
