import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import IconBadge from '@/components/ui/IconBadge';
import ListGroup from '@/components/ui/ListGroup';
import ListRow from '@/components/ui/ListRow';
import { useTheme } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';

/** A card of early signs that open their editor; nothing without signs. */
export default function EarlySignList({ signs, icon, describeSign }) {
	const { t } = useTranslation('earlySigns');
	const { isStacked } = useTheme();
	const { formatChips } = useFormatters();
	if (signs.length === 0) return null;
	return (
		<ListGroup>
			{signs.map((sign) => (
				<ListRow
					key={sign.id}
					leading={!isStacked && <IconBadge icon={icon} />}
					title={formatChips(sign.signs) || t('home:feelingOneComing')}
					description={describeSign(sign)}
					onPress={() => router.navigate(`/early-sign?id=${sign.id}`)}
					className="px-3 py-3"
				/>
			))}
		</ListGroup>
	);
}
