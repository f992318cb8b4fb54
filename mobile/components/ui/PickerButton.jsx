import Button from './Button';

/** Shows a field's value and opens its picker. */
export default function PickerButton({ fieldLabel, label, ...props }) {
	return (
		<Button
			variant="secondary"
			label={label}
			aria-label={`${fieldLabel}: ${label}`}
			className="grow justify-start border border-border bg-card px-4"
			{...props}
		/>
	);
}
