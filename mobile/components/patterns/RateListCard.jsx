import { TOP_CHIP_COUNT } from '@fernshade/core/statistics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RateRow from '@/components/charts/RateRow';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Text from '@/components/ui/Text';

/**
 * Shows the first five `rows`, each the props of a `RateRow`, and the others on request.
 * `compareRows` orders the rows that are shown. `basisText` says what the rates are shares of.
 */
export default function RateListCard({ title, rows, compareRows, tone, basisText, emptyText }) {
	const { t } = useTranslation('patterns');
	const [isExpanded, setIsExpanded] = useState(false);
	if (rows.length === 0)
		return (
			<Card title={title}>
				<Text variant="secondary" tone="muted">
					{emptyText}
				</Text>
			</Card>
		);

	const shownRows = rows.slice(0, isExpanded ? rows.length : TOP_CHIP_COUNT);
	if (compareRows) shownRows.sort(compareRows);
	const footer = (
		<>
			<Text variant="secondary" tone="muted" className="shrink py-2">
				{basisText}
			</Text>
			{rows.length > TOP_CHIP_COUNT && (
				<Button
					variant="link"
					size="small"
					aria-expanded={isExpanded}
					label={isExpanded ? t('showFewer') : t('showAll', { totalCount: rows.length })}
					onPress={() => setIsExpanded(!isExpanded)}
				/>
			)}
		</>
	);
	return (
		<Card title={title} footer={footer}>
			{shownRows.map(({ key, ...row }) => (
				<RateRow key={key} tone={tone} {...row} />
			))}
		</Card>
	);
}
