import ListRow from './ListRow';
import SwitchIndicator from './SwitchIndicator';

/** The whole row toggles. */
export default function SwitchRow({ value, onChange, ...props }) {
	return (
		<ListRow
			role="switch"
			aria-checked={value}
			control={<SwitchIndicator value={value} />}
			onPress={() => onChange(!value)}
			{...props}
		/>
	);
}
