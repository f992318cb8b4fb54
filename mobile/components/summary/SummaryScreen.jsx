import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FirstDownloadGate from '@/components/account/FirstDownloadGate';
import Banner from '@/components/ui/Banner';
import ListGroup from '@/components/ui/ListGroup';
import QueryBoundary from '@/components/ui/QueryBoundary';
import Screen from '@/components/ui/Screen';
import { loadSummaryPreview } from '@/database/summaryRepository';
import { useFormatters } from '@/hooks/useFormatters';
import { useProfile } from '@/hooks/useProfile';
import { useTrackingQuery } from '@/hooks/useTrackingQuery';
import SummaryPreview from './preview/SummaryPreview';
import SummaryActions from './SummaryActions';
import SummaryOptionsRow from './SummaryOptionsRow';
import SummaryRangeStepper from './SummaryRangeStepper';

export default function SummaryScreen() {
	const { t } = useTranslation('summary');
	const { displayName, cycleTracking } = useProfile();
	const { languageTag, regionCode, firstWeekday } = useFormatters();
	const [chosenEndMonth, setChosenEndMonth] = useState(null);
	const params = {
		endMonth: chosenEndMonth,
		profile: { displayName, cycleTracking },
		locale: { languageTag, regionCode, firstWeekday },
	};
	const query = useTrackingQuery(loadSummaryPreview, params);

	return (
		<Screen
			title={t('more.summary')}
			footer={query.data && <SummaryActions params={params} now={query.data.now} />}
		>
			<QueryBoundary query={query}>
				{({ now, options, viewModel }) => (
					<>
						<ListGroup>
							<SummaryRangeStepper
								endMonth={chosenEndMonth ?? viewModel.endMonth}
								now={now}
								onChange={setChosenEndMonth}
							/>
							<SummaryOptionsRow options={options} />
						</ListGroup>
						<FirstDownloadGate>
							{!viewModel.hasEntries && (
								<Banner title={t('empty.title')} description={t('empty.description')} />
							)}
						</FirstDownloadGate>
						<SummaryPreview viewModel={viewModel} />
					</>
				)}
			</QueryBoundary>
		</Screen>
	);
}
