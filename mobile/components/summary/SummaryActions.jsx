import FileDown from 'lucide-react-native/icons/file-down';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import EndTimeSheet from '@/components/attacks/EndTimeSheet';
import Button from '@/components/ui/Button';
import ButtonRow from '@/components/ui/ButtonRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useSummaryPrinter } from './useSummaryPrinter';

/** Print and Save PDF, with the question that precedes them about an attack left open. */
export default function SummaryActions({ params, now }) {
	const { t } = useTranslation('summary');
	const { formatDateTime } = useFormatters();
	const { isBusy, prompt, startJob, cancelJob } = useSummaryPrinter(params);

	const renderButton = (method, variant, icon) => (
		<Button
			variant={variant}
			size="large"
			icon={icon}
			label={t(method)}
			isBusy={isBusy}
			onPress={() => startJob(method)}
			className="px-1.5"
		/>
	);
	return (
		<>
			<ButtonRow>
				{renderButton('printDocument', 'secondary', Printer)}
				{renderButton('savePdf', 'primary', FileDown)}
			</ButtonRow>
			{prompt && (
				<EndTimeSheet
					key={prompt.events.attack.id}
					{...prompt.events}
					now={now}
					description={t('overdue.description', {
						start: formatDateTime(prompt.events.attack.startAt),
					})}
					skipAction={{ label: t('overdue.leaveOpen'), onPress: prompt.resumeJob }}
					onEnded={prompt.resumeJob}
					onClose={cancelJob}
				/>
			)}
		</>
	);
}
