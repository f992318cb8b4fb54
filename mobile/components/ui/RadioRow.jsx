import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Icon from './Icon';
import ListRow from './ListRow';

/** A `ListRow` that is one option of a radio group. */
export default function RadioRow({ isSelected, ...props }) {
	const indicator = (
		<Icon
			as={isSelected ? CircleCheck : Circle}
			tone={isSelected ? 'primary' : 'muted'}
			size={22}
			isFixedSize
		/>
	);
	return <ListRow role="radio" aria-checked={isSelected} control={indicator} {...props} />;
}
