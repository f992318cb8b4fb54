import { useTranslation } from 'react-i18next';
import RateRow from '@/components/charts/RateRow';
import Card from '@/components/ui/Card';

/** Shows `rows`, each `{ key, label, dayCount, detail }`, as shares of a month's `totalDayCount`. */
export default function DaySplitCard({ title, rows, totalDayCount }) {
	const { t } = useTranslation('medications');
	return (
		<Card title={title}>
			{rows.map(({ key, label, dayCount, detail }) => (
				<RateRow
					key={key}
					label={label}
					value={t('dayCount', { count: dayCount })}
					fraction={dayCount / totalDayCount}
					detail={detail}
				/>
			))}
		</Card>
	);
}
