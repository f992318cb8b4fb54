import { ACCOUNT_DELETION_INFORMATION } from '@fernshade/core/legal';
import { accountDeletionSchema, DELETION_CONFIRMATION } from '@fernshade/core/schemas';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Banner from '@/components/ui/Banner';
import BoundField from '@/components/ui/BoundField';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import ListGroup from '@/components/ui/ListGroup';
import ListRow from '@/components/ui/ListRow';
import Screen from '@/components/ui/Screen';
import SwitchRow from '@/components/ui/SwitchRow';
import Text from '@/components/ui/Text';
import TextField from '@/components/ui/TextField';
import { useSession } from '@/context/SessionContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { describeError } from '@/lib/describeError';
import { showDialog } from '@/stores/overlayStore';

const CONFIRMATION_VALUES = { word: DELETION_CONFIRMATION };

function ConsequenceCard({ heading, items }) {
	return (
		<Card title={heading} contentClassName="gap-1.5">
			{items.map((item) => (
				<View key={item} className="flex-row gap-2">
					<Text aria-hidden variant="secondary" tone="muted">
						•
					</Text>
					<Text variant="secondary" tone="muted" className="flex-1">
						{item}
					</Text>
				</View>
			))}
		</Card>
	);
}

function ConfirmationField({ error, onChange, ...props }) {
	const { t } = useTranslation('account');
	return (
		<TextField
			label={t('deletion.confirmationLabel', CONFIRMATION_VALUES)}
			error={error && t('deletion.confirmationError', CONFIRMATION_VALUES)}
			// A keyboard suggestion appends a space.
			onChange={(text) => onChange(text.trim())}
			autoCapitalize="characters"
			autoComplete="off"
			autoCorrect={false}
			{...props}
		/>
	);
}

export default function DeleteAccountScreen() {
	const { t } = useTranslation('account');
	const isOnline = useIsOnline();
	const form = useSchemaForm(accountDeletionSchema, {
		confirmation: '',
		shouldDeletePostBodies: false,
	});
	const deletion = useMutation({ mutationFn: useSession((session) => session.deleteAccount) });

	const showFailure = (error) =>
		showDialog({
			title: t('deletion.failedTitle'),
			description: t('deletion.failedDescription', { reason: describeError(error) }),
			actions: [],
			cancelLabel: t('close'),
		});
	const submit = form.handleSubmit((values) => deletion.mutate(values, { onError: showFailure }));

	return (
		<Screen
			title={t('deletion.action')}
			footer={
				<Button
					variant="destructive"
					size="large"
					icon={Trash}
					label={t('deletion.submit')}
					disabled={!isOnline}
					isBusy={deletion.isPending}
					onPress={submit}
				/>
			}
		>
			{!isOnline && (
				<Banner
					icon={WifiOff}
					title={t('sync.states.offline.title')}
					description={t('deletion.offline')}
				/>
			)}
			<Text tone="muted">{ACCOUNT_DELETION_INFORMATION.summary}</Text>
			<ListGroup>
				<ListRow icon={Share} title={t('exportFirst')} onPress={() => router.navigate('/export')} />
			</ListGroup>
			{ACCOUNT_DELETION_INFORMATION.sections.map((section) => (
				<ConsequenceCard key={section.heading} {...section} />
			))}
			<ListGroup>
				<BoundField
					as={SwitchRow}
					control={form.control}
					name="shouldDeletePostBodies"
					title={t('deletion.erasePosts')}
				/>
			</ListGroup>
			<BoundField as={ConfirmationField} control={form.control} name="confirmation" />
		</Screen>
	);
}
