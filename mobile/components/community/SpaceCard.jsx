import { router } from 'expo-router';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Leaf from 'lucide-react-native/icons/leaf';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Orbit from 'lucide-react-native/icons/orbit';
import Sprout from 'lucide-react-native/icons/sprout';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import CardRow from '@/components/ui/CardRow';
import IconBadge from '@/components/ui/IconBadge';
import { useTheme } from '@/context/ThemeContext';

/** The icons of the spaces that every server starts with. */
const ICONS_BY_SPACE_NAME = new Map([
	['Living with migraine', Leaf],
	['New to migraine', Sprout],
	['Treatments and appointments', Stethoscope],
	['Work and study', BriefcaseBusiness],
	['Family and friends', HeartHandshake],
	['Hormones and cycles', Orbit],
]);

export default function SpaceCard({ space }) {
	const { t } = useTranslation('community');
	const { isStacked } = useTheme();
	const icon = ICONS_BY_SPACE_NAME.get(space.name) ?? MessagesSquare;
	return (
		<CardRow
			title={space.name}
			titleWeight="semibold"
			description={space.description}
			value={space.isReadOnly && t('spaces.readOnlyTag')}
			leading={!isStacked && <IconBadge icon={icon} />}
			onPress={() => router.navigate(`/spaces/${space.id}`)}
		/>
	);
}
