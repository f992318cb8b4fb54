import { cn } from '@/lib/utils';
import Button from './Button';

/** Shows a field's value and opens its picker. */
export default function PickerButton({ fieldLabel, label, className, ...props }) {
	return (
		<Button
			variant="secondary"
			label={label}
			aria-label={`${fieldLabel}: ${label}`}
			className={cn('grow justify-start border border-border bg-card px-4', className)}
			{...props}
		/>
	);
}
