import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Screen from '@/components/ui/Screen';
import TransferProgress from './TransferProgress';

/** The shell of each import step. Screen readers speak `announcement` when the step appears. */
export default function ImportLayout({ announcement, progress, actions, ...props }) {
	const { t } = useTranslation('transfer');
	useEffect(() => {
		if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
	}, [announcement]);

	return (
		<Screen
			title={t('import.title')}
			footer={
				<>
					{progress && <TransferProgress progress={progress} />}
					{actions}
				</>
			}
			{...props}
		/>
	);
}
