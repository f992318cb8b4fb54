import { HELPED_VALUES } from '@fernshade/core/records';
import { useTranslation } from 'react-i18next';
import SegmentedControl from '@/components/ui/SegmentedControl';

/** Yes, no or unsure, with the props of `SegmentedControl`. */
export default function HelpedControl(props) {
	const { t } = useTranslation('catalog');
	const options = HELPED_VALUES.map((value) => ({ value, label: t(`helped.${value}`) }));
	return <SegmentedControl options={options} {...props} />;
}
