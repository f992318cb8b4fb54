import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '@/components/ui/Card';
import CardList from '@/components/ui/CardList';
import Text from '@/components/ui/Text';
import CountRow from './CountRow';
import SkippedRowCard from './SkippedRowCard';

const getRowKey = (_row, index) => String(index);
const renderSkippedRow = ({ item }) => <SkippedRowCard row={item} />;

/** Lists `children`, the effects of an import in the wording of `stepName`, and each skipped row. */
export default function ImportReportList({
	report: { effectCounts, skippedRows },
	stepName,
	children,
}) {
	const { t } = useTranslation('transfer');
	const effects = Object.entries({ ...effectCounts, skipped: skippedRows.length }).filter(
		([, count]) => count > 0,
	);

	return (
		<CardList
			tabIndex={0}
			data={skippedRows}
			keyExtractor={getRowKey}
			renderItem={renderSkippedRow}
			ListHeaderComponent={
				<View className="gap-2.5">
					{children}
					{effects.length > 0 && (
						<Card title={t(`${stepName}.effectsTitle`)}>
							{effects.map(([effect, count]) => (
								<CountRow key={effect} label={t(`${stepName}.effects.${effect}`)} count={count} />
							))}
						</Card>
					)}
					{skippedRows.length > 0 && (
						<Text role="heading" aria-level={2} variant="label" className="py-2">
							{t('skipped.title')}
						</Text>
					)}
				</View>
			}
		/>
	);
}
