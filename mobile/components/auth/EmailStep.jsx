import { codeRequestSchema } from '@fernshade/core/schemas';
import { useTranslation } from 'react-i18next';
import BoundField from '@/components/ui/BoundField';
import Button from '@/components/ui/Button';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { useSession } from '@/context/SessionContext';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { describeSignInError } from './describeSignInError';
import { useSignInRequest } from './useSignInRequest';

export default function EmailStep({ email, onCodeSent }) {
	const { t } = useTranslation('auth');
	const form = useSchemaForm(codeRequestSchema, { email });
	const codeRequest = useSignInRequest({
		mutationFn: useSession((session) => session.requestCode),
		onSuccess: (_result, sentEmail) => onCodeSent(sentEmail),
		onError: (error) => form.setError('email', { message: describeSignInError(error) }),
	});
	const submit = form.handleSubmit((values) => codeRequest.sendRequest(values.email));

	return (
		<Screen
			title={t('email.title')}
			contentClassName="gap-4"
			footer={<Button label={t('email.submit')} isBusy={codeRequest.isPending} onPress={submit} />}
		>
			<Text tone="muted">{t('email.description')}</Text>
			<BoundField
				control={form.control}
				name="email"
				label={t('email.label')}
				hint={t('email.hint')}
				inputMode="email"
				autoComplete="email"
				autoCapitalize="none"
				autoCorrect={false}
				autoFocus
				onSubmitEditing={submit}
			/>
		</Screen>
	);
}
