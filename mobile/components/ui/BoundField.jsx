import { useController } from 'react-hook-form';
import TextField from './TextField';

/** Binds a component that takes `value`, `onChange` and `error` to a react-hook-form field. */
export default function BoundField({ as: Component = TextField, control, name, ...props }) {
	const {
		field: { ref, value, onChange },
		fieldState,
	} = useController({ control, name });
	return (
		<Component
			ref={ref}
			value={value}
			onChange={onChange}
			error={fieldState.error?.message}
			{...props}
		/>
	);
}
