import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '@/components/ui/Card';
import FernMark from '@/components/ui/FernMark';
import Text from '@/components/ui/Text';
import PreviewCalendars from './PreviewCalendars';
import PreviewCountList from './PreviewCountList';
import PreviewFigures from './PreviewFigures';
import PreviewSection from './PreviewSection';
import PreviewTable from './PreviewTable';

function PreviewHeader({ title, displayName, rangeText }) {
	return (
		<View className="flex-row items-center gap-3 border-b-2 border-primary pb-3">
			<View className="flex-1">
				<Text role="heading" aria-level={2} variant="title">
					{title}
				</Text>
				{Boolean(displayName) && <Text>{displayName}</Text>}
				<Text variant="secondary" tone="muted">
					{rangeText}
				</Text>
			</View>
			<FernMark height={48} />
		</View>
	);
}

function LabelledLine({ label, text }) {
	return (
		<Text variant="secondary">
			<Text variant="secondary" tone="muted">
				{label}:{' '}
			</Text>
			{text}
		</Text>
	);
}

/** The content of the printed page, in the member's palette and text size. */
function SummaryPreview({ viewModel }) {
	const { t } = useTranslation('summary');
	const { monthTable, cycle, medicationTable, preventives, rankings, notes } = viewModel;
	return (
		<Card contentClassName="gap-5 py-4">
			<PreviewHeader {...viewModel} />
			<PreviewFigures figures={viewModel.figures} />
			<PreviewSection section={monthTable}>
				<PreviewTable table={monthTable} />
				{monthTable.remarks.map((remark) => (
					<Text key={remark} variant="secondary">
						{remark}
					</Text>
				))}
			</PreviewSection>
			<PreviewCountList list={viewModel.activities} />
			{cycle && (
				<PreviewSection section={cycle}>
					<Text variant="secondary">{cycle.text}</Text>
				</PreviewSection>
			)}
			<PreviewSection section={{ title: t('calendarsTitle') }}>
				<PreviewCalendars calendars={viewModel.calendars} />
			</PreviewSection>
			<PreviewSection section={medicationTable}>
				{medicationTable.rows.length > 0 && (
					<PreviewTable
						table={medicationTable}
						subtitleColumnKey="drugClass"
						wideColumnKey="helped"
					/>
				)}
				{preventives.map(({ key, label, text }) => (
					<LabelledLine key={key} label={label} text={text} />
				))}
			</PreviewSection>
			{rankings.map((list) => (
				<PreviewCountList key={list.key} list={list} />
			))}
			{notes && (
				<PreviewSection section={notes}>
					{notes.rows.map(({ key, dateText, text }) => (
						<LabelledLine key={key} label={dateText} text={text} />
					))}
				</PreviewSection>
			)}
			<View className="gap-1.5 border-t border-border pt-3">
				<Text variant="caption" tone="muted">
					{viewModel.definitions}
				</Text>
				<Text variant="caption" weight="medium">
					{viewModel.disclaimer}
				</Text>
			</View>
		</Card>
	);
}

// The screen renders again each minute, while the view model changes only with the log.
export default memo(SummaryPreview);
