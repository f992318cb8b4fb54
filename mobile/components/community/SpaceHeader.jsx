import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Banner from '@/components/ui/Banner';
import Text from '@/components/ui/Text';
import IconLabel from './IconLabel';

/** Describes a space and names its moderators, or says that it is read-only without one. */
export default function SpaceHeader({ space, hasThreads }) {
	const { t } = useTranslation('community');
	return (
		<View className="gap-2 pb-2">
			{Boolean(space.description) && <Text tone="muted">{space.description}</Text>}
			{space.isReadOnly ? (
				<Banner icon={Lock} description={t('refusals.space_read_only')} />
			) : (
				<IconLabel
					icon={ShieldCheck}
					label={t('spaces.moderators', { names: space.moderatorNames.join(', ') })}
				/>
			)}
			{hasThreads && (
				<Text role="heading" aria-level={2} variant="label" className="pt-2">
					{t('feed.threads', { count: space.threadCount })}
				</Text>
			)}
		</View>
	);
}
