import { compareEventTimes } from '@fernshade/core/time';
import { router } from 'expo-router';
import Pill from 'lucide-react-native/icons/pill';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Zap from 'lucide-react-native/icons/zap';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import CardRow from '@/components/ui/CardRow';
import IconBadge from '@/components/ui/IconBadge';
import { useFormatters } from '@/hooks/useFormatters';

function describeAttack(attack, t, { formatChips, formatDuration, formatTime }) {
	const { startAt, endAt, peakPain, helpfulDose } = attack;
	return {
		href: `/attacks/${attack.id}`,
		badge: { tone: 'pain', text: peakPain, icon: peakPain === null ? Zap : undefined },
		title: endAt
			? t('entries.attack', { duration: formatDuration(compareEventTimes(endAt, startAt)) })
			: t('attacks:ongoing.title'),
		description: helpfulDose
			? t('entries.helped', { name: helpfulDose.name })
			: formatChips(attack.symptoms.slice(0, 2)) ||
				t('entries.started', { time: formatTime(startAt) }),
	};
}

function describeEarlySign(sign, t, { formatChips }) {
	return {
		href: `/early-sign?id=${sign.id}`,
		badge: { icon: Sunrise },
		title: formatChips(sign.signs) || t('entries.earlySign'),
		description: t(`catalog:outcomes.${sign.outcome}`),
	};
}

function describeDose(dose, t, { formatMedication }) {
	return {
		href: `/dose-editor?id=${dose.id}`,
		badge: { icon: Pill },
		title: formatMedication(dose),
		description: t('entries.outsideAttack'),
	};
}

const ENTRY_DESCRIBERS = {
	attack: describeAttack,
	earlySign: describeEarlySign,
	medicationDose: describeDose,
};

export default memo(function HistoryEntryCard({ entry, today }) {
	const { t } = useTranslation('history');
	const formatters = useFormatters();
	const { href, badge, ...texts } = ENTRY_DESCRIBERS[entry.type](entry, t, formatters);
	return (
		<CardRow
			{...texts}
			titleWeight="semibold"
			leading={<IconBadge {...badge} />}
			value={formatters.formatDay(entry.at, today)}
			trailingIcon={null}
			onPress={() => router.navigate(href)}
		/>
	);
});
