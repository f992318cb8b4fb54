import { sessionRequestSchema } from '@fernshade/core/schemas';
import { useTranslation } from 'react-i18next';
import BoundField from '@/components/ui/BoundField';
import Button from '@/components/ui/Button';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { useSession } from '@/context/SessionContext';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { showToast } from '@/stores/toastStore';
import { describeSignInError } from './describeSignInError';
import { useSignInRequest } from './useSignInRequest';

export default function CodeStep({ email, onBack }) {
	const { t } = useTranslation('auth');
	const form = useSchemaForm(sessionRequestSchema, { email, code: '' });
	const showError = (error) => form.setError('code', { message: describeSignInError(error) });
	const signIn = useSignInRequest({
		mutationFn: useSession((session) => session.signIn),
		onError: showError,
	});
	const resend = useSignInRequest({
		mutationFn: useSession((session) => session.requestCode),
		onSuccess: () => {
			form.reset();
			showToast({ message: t('code.resent') });
		},
		onError: showError,
	});
	const submit = form.handleSubmit((values) => signIn.sendRequest(values));

	return (
		<Screen
			title={t('code.title')}
			onClose={onBack}
			contentClassName="gap-4"
			footer={<Button label={t('code.submit')} isBusy={signIn.isPending} onPress={submit} />}
		>
			<Text tone="muted">{t('code.description', { email })}</Text>
			<BoundField
				control={form.control}
				name="code"
				label={t('code.label')}
				hint={t('code.hint')}
				inputMode="numeric"
				autoComplete="one-time-code"
				autoFocus
				onSubmitEditing={submit}
			/>
			<Button
				variant="link"
				label={t('code.resend')}
				isBusy={resend.isPending}
				onPress={() => resend.sendRequest(email)}
				className="self-start"
			/>
		</Screen>
	);
}
