import { findAttackEndIssue } from '@fernshade/core/schemas';
import { compareEventTimes, getLocalDate, hasTimeOfDay } from '@fernshade/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useFormatters';

/**
 * Holds the state of a `DateTimeField` for the end of an unended attack. It starts at the attack's
 * latest event, or without a time when no event follows the start.
 *
 * @param {{ attack: object, painPoints: object[], lastEventAt: string, now: string }} options
 * @returns {{ fieldProps: object, validateEndAt: () => string | null }} `validateEndAt` returns the
 *   end, or shows the field's error and returns null.
 */
export function useEndTimeField({ attack, painPoints, lastEventAt, now }) {
	const { t } = useTranslation('attacks');
	const { formatDuration } = useFormatters();
	const [chosenEndAt, setChosenEndAt] = useState(null);

	const hasActivity = compareEventTimes(lastEventAt, attack.startAt) > 0;
	const endAt = chosenEndAt ?? (hasActivity ? lastEventAt : getLocalDate(attack.startAt));
	const hasTime = hasTimeOfDay(endAt);
	const issue = hasTime ? findAttackEndIssue({ ...attack, endAt }, { now, painPoints }) : null;
	const hint =
		hasTime &&
		t(endAt === lastEventAt ? 'endPrompt.lastActivity' : 'editor.duration', {
			duration: formatDuration(compareEventTimes(endAt, attack.startAt)),
		});
	const error = chosenEndAt && !hasTime && t('validation:time_required');

	function validateEndAt() {
		setChosenEndAt(endAt);
		return hasTime && !issue ? endAt : null;
	}

	return {
		fieldProps: {
			label: t('fields.endAt'),
			hint,
			value: endAt,
			error,
			issue,
			onChange: setChosenEndAt,
		},
		validateEndAt,
	};
}
