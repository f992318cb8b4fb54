import { getLocalDate, getLocalTime, setWallClock } from '@fernshade/core/time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '@/hooks/useFormatters';
import Button from './Button';
import DateField from './DateField';
import TimeInput from './TimeInput';

/** Edits an event time in its stored offset. An `issue` (`EventTimeIssue`) is shown with its correction. */
export default function DateTimeField({ label, hint, error, issue, value, onChange }) {
	const { t } = useTranslation('validation');
	const { formatDateTime } = useFormatters();
	const issueMessage =
		issue &&
		t(issue.code, { value: formatDateTime(issue.value), limit: formatDateTime(issue.limit) });
	return (
		<View>
			<DateField
				label={label}
				hint={hint}
				error={issueMessage ?? error}
				value={getLocalDate(value)}
				onChange={(date) => onChange(setWallClock(value, { date }))}
			>
				<TimeInput
					label={t('calendar.timeOf', { label })}
					value={getLocalTime(value)}
					onChange={(time) => onChange(setWallClock(value, { time }))}
				/>
			</DateField>
			{issue && (
				<Button
					variant="link"
					size="small"
					label={t('useCorrection', { correction: formatDateTime(issue.correction) })}
					onPress={() => onChange(issue.correction)}
					className="self-start"
				/>
			)}
		</View>
	);
}
