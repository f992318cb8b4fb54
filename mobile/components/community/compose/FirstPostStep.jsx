import { COMMUNITY_GUIDELINES, GUIDELINE_RULES } from '@fernshade/core/legal';
import { displayNameSchema } from '@fernshade/core/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod/mini';
import DisplayNameField from '@/components/settings/DisplayNameField';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Screen from '@/components/ui/Screen';
import Text from '@/components/ui/Text';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import CrisisCard from '../CrisisCard';

const firstPostSchema = z.object({ displayName: displayNameSchema });

/** Asks a member to accept the guidelines, and for a display name if they have none. */
export default function FirstPostStep() {
	const { t } = useTranslation('community');
	const { displayName } = useProfile();
	const updateProfile = useUpdateProfile();
	const form = useSchemaForm(firstPostSchema, { displayName: displayName ?? '' });
	const acceptGuidelines = form.handleSubmit((values) =>
		updateProfile({ ...values, guidelinesAccepted: true }),
	);

	return (
		<Screen
			kind="sheet"
			title={t('guidelines.title')}
			footer={<Button label={t('guidelines.accept')} onPress={acceptGuidelines} />}
		>
			{form.formState.defaultValues.displayName === '' && (
				<DisplayNameField control={form.control} />
			)}
			<Card title={COMMUNITY_GUIDELINES.title}>
				{GUIDELINE_RULES.map((rule, index) => (
					<View key={rule} className="flex-row gap-2">
						<Text variant="label" tone="primary" className="min-w-4">
							{index + 1}
						</Text>
						<Text variant="secondary" className="flex-1">
							{rule}
						</Text>
					</View>
				))}
			</Card>
			<CrisisCard />
		</Screen>
	);
}
