import {
	formatOffset,
	getLocalDate,
	getLocalTime,
	getOffsetMinutes,
	hasTimeOfDay,
	isInDeviceZone,
	setLocalDate,
	setWallClock,
} from '@fernshade/core/time';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '@/hooks/useFormatters';
import { useGetNow } from '@/hooks/useGetNow';
import Button from './Button';
import DateField from './DateField';
import Text from './Text';
import TimeInput from './TimeInput';

/**
 * Edits an event time in its stored offset. `value` may be a date until the member chooses a time.
 * An `issue` (`EventTimeIssue`) is shown with its correction.
 */
export default function DateTimeField({ label, hint, error, issue, value, onChange }) {
	const { t } = useTranslation('validation');
	const { formatDateTime } = useFormatters();
	const now = useGetNow()();
	const date = getLocalDate(value);
	const hasTime = hasTimeOfDay(value);
	const pickerTime = hasTime ? value : now;
	const issueMessage =
		issue &&
		t(issue.code, { value: formatDateTime(issue.value), limit: formatDateTime(issue.limit) });
	return (
		<View>
			<DateField
				label={label}
				hint={hint}
				error={issueMessage || error}
				value={date}
				onChange={(newDate) => onChange(setLocalDate(value, newDate))}
			>
				<TimeInput
					label={t('calendar.timeOf', { label })}
					value={getLocalTime(pickerTime)}
					isUnset={!hasTime}
					onChange={(time) => onChange(setWallClock(pickerTime, { date, time }))}
				/>
			</DateField>
			{!issue && !isInDeviceZone(pickerTime) && (
				<Text variant="secondary" tone="muted" className="pt-2">
					{t('calendar.storedOffset', { offset: formatOffset(getOffsetMinutes(pickerTime)) })}
				</Text>
			)}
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
