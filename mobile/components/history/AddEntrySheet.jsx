import { router } from 'expo-router';
import Pill from 'lucide-react-native/icons/pill';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import ListGroup from '@/components/ui/ListGroup';
import ListRow from '@/components/ui/ListRow';
import Sheet from '@/components/ui/Sheet';

const EDITORS = [
	{ key: 'earlySign', icon: Sunrise, pathname: '/early-sign' },
	{ key: 'dose', icon: Pill, pathname: '/dose-editor' },
	{ key: 'attack', icon: Zap, pathname: '/past-attack' },
];

/** Opens an editor for a new entry, on `date` when a day is selected. */
export default function AddEntrySheet({ date, onClose }) {
	const { t } = useTranslation('history');

	function openEditor(pathname) {
		onClose();
		router.navigate(date ? `${pathname}?date=${date}` : pathname);
	}

	return (
		<Sheet title={t('add.title')} onClose={onClose}>
			<ListGroup>
				{EDITORS.map(({ key, icon, pathname }) => (
					<ListRow
						key={key}
						icon={icon}
						title={t(`add.${key}`)}
						onPress={() => openEditor(pathname)}
					/>
				))}
			</ListGroup>
		</Sheet>
	);
}
