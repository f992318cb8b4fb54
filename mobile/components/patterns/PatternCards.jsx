import { MIN_PATTERN_ATTACK_COUNT } from '@fernshade/core/statistics';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import FirstDownloadGate from '@/components/account/FirstDownloadGate';
import Text from '@/components/ui/Text';
import { useProfile } from '@/hooks/useProfile';
import AttackDaysCard from './AttackDaysCard';
import CycleAlignmentCard from './CycleAlignmentCard';
import EarliestSignsCard from './EarliestSignsCard';
import FigureTiles from './FigureTiles';
import HelpedRatesCard from './HelpedRatesCard';
import PatternsEmptyState from './PatternsEmptyState';
import PressureAlignmentCard from './PressureAlignmentCard';
import TopChipsCard from './TopChipsCard';

function PatternCards({ statistics }) {
	const { t } = useTranslation('patterns');
	const { cycleTracking } = useProfile();
	if (statistics.attackCount < MIN_PATTERN_ATTACK_COUNT)
		return (
			<FirstDownloadGate>
				<PatternsEmptyState statistics={statistics} />
			</FirstDownloadGate>
		);

	return (
		<>
			<FirstDownloadGate />
			<FigureTiles statistics={statistics} />
			<AttackDaysCard statistics={statistics} />
			<HelpedRatesCard medications={statistics.medications} />
			<EarliestSignsCard earlySigns={statistics.earlySigns} />
			<TopChipsCard field="symptoms" chips={statistics.topSymptoms} statistics={statistics} />
			<TopChipsCard field="triggers" chips={statistics.topTriggers} statistics={statistics} />
			<TopChipsCard
				field="warningSigns"
				chips={statistics.topWarningSigns}
				statistics={statistics}
			/>
			<PressureAlignmentCard statistics={statistics} />
			{cycleTracking && <CycleAlignmentCard statistics={statistics} />}
			<Text variant="secondary" tone="muted" className="px-2 pt-2 text-center">
				{t('footnote')}
			</Text>
		</>
	);
}

// A change of range or focus renders the screen again before the statistics change.
export default memo(PatternCards);
