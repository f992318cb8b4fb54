import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import AuthorAvatar from '@/components/community/AuthorAvatar';
import DisplayNameRow from '@/components/settings/DisplayNameRow';
import ListGroup from '@/components/ui/ListGroup';
import { useTheme } from '@/context/ThemeContext';
import { useProfile } from '@/hooks/useProfile';

export default function ProfileCard() {
	const { t } = useTranslation('settings');
	const { isStacked } = useTheme();
	const { displayName } = useProfile();
	return (
		<ListGroup>
			<DisplayNameRow
				leading={!isStacked && <AuthorAvatar author={{ type: 'member', displayName }} />}
				title={displayName ?? t('displayName.add')}
				titleWeight="semibold"
				description={t(displayName ? 'displayName.yours' : 'displayName.optional')}
				trailingIcon={Pencil}
				className={!isStacked && 'pl-3'}
			/>
		</ListGroup>
	);
}
