import { cva } from 'class-variance-authority';
import { useTheme } from '@/context/ThemeContext';
import { cn } from '@/lib/utils';
import Icon from './Icon';
import Pressable from './Pressable';
import Text from './Text';

const getButtonClassName = cva(
	'max-w-full flex-row items-center justify-center gap-2 rounded-xl active:opacity-70',
	{
		variants: {
			size: {
				small: 'min-h-11 px-3 py-1.5',
				medium: 'min-h-12 px-2.5 py-2',
				large: 'min-h-14 px-4 py-2',
				hero: 'min-h-[72px] rounded-2xl px-4 py-2',
			},
			variant: {
				primary: 'border border-primary bg-action',
				secondary: 'bg-muted',
				accent: 'bg-muted',
				destructive: 'bg-muted',
				link: 'min-h-11 min-w-11 gap-1.5 px-0 py-1',
			},
		},
	},
);

const TONES = {
	primary: 'actionForeground',
	secondary: 'default',
	accent: 'primary',
	destructive: 'destructive',
	link: 'primary',
};
const TEXT_VARIANTS = { small: 'secondary', medium: 'body', large: 'body', hero: 'title' };

export default function Button({
	label,
	icon,
	trailingIcon,
	variant = 'primary',
	size = variant === 'primary' ? 'large' : 'medium',
	tone = TONES[variant],
	isBusy = false,
	disabled = false,
	className,
	...props
}) {
	const { isStacked } = useTheme();
	const isInactive = disabled || isBusy;
	return (
		<Pressable
			role="button"
			aria-busy={isBusy}
			disabled={isInactive}
			className={cn(getButtonClassName({ variant, size }), isInactive && 'opacity-50', className)}
			{...props}
		>
			{icon && !isStacked && <Icon as={icon} tone={tone} size={size === 'hero' ? 24 : 18} />}
			<Text
				variant={TEXT_VARIANTS[size]}
				tone={tone}
				weight={variant === 'primary' ? 'semibold' : 'medium'}
				className={variant === 'link' ? 'shrink' : 'shrink text-center'}
			>
				{label}
			</Text>
			{trailingIcon && <Icon as={trailingIcon} tone={tone} size={18} />}
		</Pressable>
	);
}
