import { countCharacters, MAX_POST_LENGTH } from '@fernshade/core/schemas';
import { createExcerpt } from '@fernshade/core/text';
import { useNavigation } from 'expo-router';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '@/components/ui/Banner';
import BoundField from '@/components/ui/BoundField';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import Screen from '@/components/ui/Screen';
import { useTheme } from '@/context/ThemeContext';
import { goBack } from '@/lib/navigation';
import { confirmDeletion } from '@/stores/overlayStore';
import { showToast } from '@/stores/toastStore';
import { describeCommunityError } from '../communityErrors';
import Quotation from '../Quotation';
import AuthorCard from './AuthorCard';
import { useDraftForm } from './useDraftForm';
import { usePublishing } from './usePublishing';
import { useSuspensionMessage } from './useSuspensionMessage';

const MIN_COUNTED_LENGTH = MAX_POST_LENGTH * 0.9;

/** Returns the `Banner` props that say why posting is disabled, or null if it is not. */
function describeRestriction({ restriction, isOffline }, suspensionMessage, t) {
	if (suspensionMessage)
		return {
			icon: CirclePause,
			title: suspensionMessage,
			description: t('suspension.description'),
		};
	if (restriction) return { icon: Lock, description: t(`refusals.${restriction}`) };
	if (isOffline)
		return { icon: WifiOff, title: t('offline.title'), description: t('offline.compose') };
	return null;
}

export default function ComposeForm({ target, storedDraft }) {
	const { t } = useTranslation('community');
	const { isStacked } = useTheme();
	const navigation = useNavigation();
	const scrollRef = useRef(null);
	const { mode, space, thread } = target;
	const draftForm = useDraftForm(target, storedDraft);
	const { form, values, hasDraft } = draftForm;
	const publishing = usePublishing(target, draftForm, showFailure);
	const restriction = describeRestriction(target, useSuspensionMessage(publishing.error), t);
	const isBusy = publishing.isPending || Boolean(publishing.data);
	const characterCount = countCharacters(values.body.trim());
	const bodyError = form.formState.errors.body;

	useEffect(() => {
		if (bodyError) scrollRef.current.scrollToEnd({ animated: false });
	}, [bodyError]);

	function showFailure(error) {
		const message = t('compose.failed', { reason: describeCommunityError(error) });
		if (navigation.isFocused()) form.setError('body', { message });
		else showToast({ message, isError: true });
	}

	const submitForm = form.handleSubmit((validValues) =>
		publishing.mutate(validValues, { onSuccess: (post) => post && goBack() }),
	);

	function closeScreen() {
		if (hasDraft && !isBusy) showToast({ message: t('draft.kept') });
		goBack();
	}

	async function discardDraft() {
		const isConfirmed = await confirmDeletion({
			title: t('draft.discardTitle'),
			description: t('draft.discardDescription', { context: mode }),
			confirmLabel: t('discard.confirm'),
			cancelLabel: t('discard.cancel'),
		});
		if (!isConfirmed) return;
		await draftForm.deleteDraft();
		goBack();
	}

	return (
		<Screen
			kind="sheet"
			title={t(`compose.${mode}.title`)}
			scrollRef={scrollRef}
			onClose={closeScreen}
			headerAccessory={
				hasDraft && (
					<IconButton
						icon={Trash}
						label={t('draft.discard')}
						disabled={isBusy}
						onPress={discardDraft}
					/>
				)
			}
			footer={
				<Button
					label={t(`compose.${mode}.submit`)}
					disabled={restriction !== null}
					isBusy={isBusy}
					onPress={submitForm}
				/>
			}
		>
			{restriction && <Banner {...restriction} />}
			{mode === 'reply' && thread.state === 'visible' && (
				<Quotation text={createExcerpt(thread.body)} numberOfLines={2} />
			)}
			<AuthorCard
				target={target}
				isAnonymous={values.anonymous}
				disabled={isBusy}
				onAnonymousChange={(isAnonymous) => form.setValue('anonymous', isAnonymous)}
			/>
			<BoundField
				control={form.control}
				name="body"
				label={t(`compose.${mode}.label`, { spaceName: space.name })}
				hint={
					characterCount >= MIN_COUNTED_LENGTH
						? t('compose.length', { length: characterCount, maximum: MAX_POST_LENGTH })
						: t('compose.hint')
				}
				multiline
				scrollEnabled
				// With large text the keyboard would scroll the author's name out of view.
				autoFocus={!isStacked && !restriction}
				readOnly={isBusy}
				className="max-h-64 min-h-44"
			/>
		</Screen>
	);
}
