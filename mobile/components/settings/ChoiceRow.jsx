import { useTranslation } from 'react-i18next';
import ListRow from '@/components/ui/ListRow';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';

/** Sets the profile's `field` to one of `values`. Its texts are the resources under `field`. */
export default function ChoiceRow({ field, values, icon, description }) {
	const { t } = useTranslation('settings', { keyPrefix: field });
	const profile = useProfile();
	const updateProfile = useUpdateProfile();
	return (
		<>
			<ListRow icon={icon} title={t('title')} description={description} />
			<SegmentedControl
				label={t('title')}
				options={values.map((value) => ({ value, label: t(`options.${value}`) }))}
				value={profile[field]}
				onChange={(value) => updateProfile({ [field]: value })}
				className="mx-4 mb-3.5"
			/>
		</>
	);
}
