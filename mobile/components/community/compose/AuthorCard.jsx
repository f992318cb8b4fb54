import { useTranslation } from 'react-i18next';
import ListGroup from '@/components/ui/ListGroup';
import ListRow from '@/components/ui/ListRow';
import SwitchRow from '@/components/ui/SwitchRow';
import { useTheme } from '@/context/ThemeContext';
import { useProfile } from '@/hooks/useProfile';
import AuthorAvatar from '../AuthorAvatar';

/** Says under which name the post appears. The author of an edited post cannot change. */
export default function AuthorCard({ target, isAnonymous, disabled, onAnonymousChange }) {
	const { t } = useTranslation('community');
	const { isStacked } = useTheme();
	const { displayName } = useProfile();
	const canChangeAuthor = target.mode !== 'edit';
	const author = { type: isAnonymous ? 'anonymous' : 'member', displayName };
	const mayRevealAuthor = canChangeAuthor && target.hasPostedAnonymously && !isAnonymous;
	return (
		<ListGroup footnote={mayRevealAuthor && t('compose.mayRevealAuthor')}>
			<ListRow
				aria-live="polite"
				leading={!isStacked && <AuthorAvatar author={author} />}
				title={t('compose.postingAs', { name: isAnonymous ? t('authors.anonymous') : displayName })}
				titleWeight="semibold"
				description={t(isAnonymous ? 'compose.nameHidden' : 'compose.nameShown')}
			/>
			{canChangeAuthor && (
				<SwitchRow
					title={t('compose.anonymous')}
					value={isAnonymous}
					disabled={disabled}
					onChange={onAnonymousChange}
				/>
			)}
		</ListGroup>
	);
}
