import { BUILT_IN_CHIPS } from '@fernshade/core/catalogs';
import { useTranslation } from 'react-i18next';
import Card from '@/components/ui/Card';
import ChipGroup from '@/components/ui/ChipGroup';
import Field from '@/components/ui/Field';
import Tag from '@/components/ui/Tag';
import Text from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';

export default function AttackNotesCard({ attack }) {
	const { t } = useTranslation('attacks');
	const { formatChip } = useFormatters();
	const chipFields = Object.keys(BUILT_IN_CHIPS).filter((field) => attack[field].length > 0);
	const textEntries = Object.entries({
		disabilityLevel: attack.disabilityLevel && t(`catalog:disability.${attack.disabilityLevel}`),
		helpedNote: attack.helpedNote,
		note: attack.note,
	}).filter(([, text]) => text);

	return (
		<Card contentClassName="gap-3.5">
			{chipFields.map((field) => (
				<ChipGroup key={field} label={t(`fields.${field}`)}>
					{attack[field].map((chip) => (
						<Tag key={chip} label={formatChip(chip)} />
					))}
				</ChipGroup>
			))}
			{textEntries.map(([field, text]) => (
				<Field key={field} label={t(`fields.${field}`)}>
					<Text selectable className="-mt-1">
						{text}
					</Text>
				</Field>
			))}
			{chipFields.length + textEntries.length === 0 && (
				<Text variant="secondary" tone="muted">
					{t('detail.noNotes')}
				</Text>
			)}
		</Card>
	);
}
