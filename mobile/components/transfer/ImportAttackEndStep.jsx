import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useEndTimeField } from '@/components/attacks/useEndTimeField';
import Button from '@/components/ui/Button';
import ButtonRow from '@/components/ui/ButtonRow';
import DateTimeField from '@/components/ui/DateTimeField';
import EmptyState from '@/components/ui/EmptyState';
import Tag from '@/components/ui/Tag';
import { useFormatters } from '@/hooks/useFormatters';
import { useGetNow } from '@/hooks/useGetNow';
import ImportLayout from './ImportLayout';

/** Asks about an attack that has no end in the file. */
export default function ImportAttackEndStep({ step, progress, answerEndPrompt }) {
	const { t } = useTranslation('transfer');
	const { formatDate, formatTime } = useFormatters();
	const getNow = useGetNow();
	const { endPrompts } = step.report;
	const { attack, canContinue, ...events } = endPrompts[step.promptIndex];
	const { fieldProps, validateEndAt } = useEndTimeField({ attack, ...events, now: getNow() });
	const isBusy = progress !== null;
	const description = t('attackEnd.description', {
		date: formatDate(attack.startAt, 'dayMonthYear'),
		time: formatTime(attack.startAt),
	});

	function confirmEnd() {
		const endAt = validateEndAt();
		if (endAt) answerEndPrompt(attack.id, { action: 'end', endAt });
	}

	const renderAlternative = (action) => (
		<Button
			variant="secondary"
			label={t(`attackEnd.${action}`)}
			disabled={isBusy}
			onPress={() => answerEndPrompt(attack.id, { action })}
		/>
	);
	return (
		<ImportLayout
			announcement={description}
			progress={progress}
			actions={
				<>
					<ButtonRow>
						{renderAlternative('skip')}
						{canContinue && renderAlternative('continue')}
					</ButtonRow>
					<Button label={t('attackEnd.end')} isBusy={isBusy} onPress={confirmEnd} />
				</>
			}
		>
			<EmptyState icon={Clock} title={t('attackEnd.title')} description={description}>
				{endPrompts.length > 1 && (
					<Tag
						label={t('attackEnd.position', {
							position: step.promptIndex + 1,
							total: endPrompts.length,
						})}
					/>
				)}
			</EmptyState>
			<DateTimeField {...fieldProps} />
		</ImportLayout>
	);
}
