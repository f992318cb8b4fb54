import CirclePause from 'lucide-react-native/icons/circle-pause';
import Hand from 'lucide-react-native/icons/hand';
import Moon from 'lucide-react-native/icons/moon';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import ListGroup from '@/components/ui/ListGroup';
import SwitchRow from '@/components/ui/SwitchRow';
import { useTheme } from '@/context/ThemeContext';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';
import ChoiceRow from './ChoiceRow';
import TextSizeRow from './TextSizeRow';

export default function DisplaySettings() {
	const { t } = useTranslation('settings');
	const { isMotionReduced } = useTheme();
	const { migraineMode, reducedMotion } = useProfile();
	const updateProfile = useUpdateProfile();

	function describeReducedMotion() {
		if (reducedMotion || !isMotionReduced) return t('reducedMotion.description');
		return t(migraineMode ? 'reducedMotion.byMigraineMode' : 'reducedMotion.bySystem');
	}

	return (
		<>
			<ListGroup>
				<SwitchRow
					icon={Moon}
					title={t('migraineMode.title')}
					titleWeight="semibold"
					description={t('migraineMode.description')}
					value={migraineMode}
					onChange={(value) => updateProfile({ migraineMode: value })}
				/>
			</ListGroup>
			<ListGroup title={t('groups.display')}>
				<ChoiceRow
					icon={SunMoon}
					field="theme"
					values={['dark', 'light', 'system']}
					description={migraineMode && t('theme.overridden')}
				/>
				<TextSizeRow />
				<SwitchRow
					icon={CirclePause}
					title={t('reducedMotion.title')}
					description={describeReducedMotion()}
					value={reducedMotion}
					onChange={(value) => updateProfile({ reducedMotion: value })}
				/>
				<ChoiceRow
					icon={Hand}
					field="handedness"
					values={['left', 'right']}
					description={t('handedness.description')}
				/>
			</ListGroup>
		</>
	);
}
