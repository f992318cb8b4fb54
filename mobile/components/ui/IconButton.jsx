import { cva } from 'class-variance-authority';
import { cn } from '@/lib/utils';
import Icon from './Icon';
import Pressable from './Pressable';

const getButtonClassName = cva(
	'h-11 w-11 items-center justify-center rounded-full active:opacity-70',
	{
		variants: {
			variant: { filled: 'bg-muted', selected: 'border border-primary bg-muted', plain: '' },
		},
	},
);

export default function IconButton({
	icon,
	label,
	variant = 'filled',
	className,
	children,
	...props
}) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			className={cn(getButtonClassName({ variant }), props.disabled && 'opacity-40', className)}
			{...props}
		>
			<Icon as={icon} tone={variant === 'selected' ? 'primary' : 'default'} />
			{children}
		</Pressable>
	);
}
