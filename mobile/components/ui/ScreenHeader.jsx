import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { cn } from '@/lib/utils';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

export default function ScreenHeader({ kind, title, accessory, onClose }) {
	const { t } = useTranslation();
	const { isStacked } = useTheme();
	const isCentered = kind === 'sheet' && !isStacked;
	return (
		<View className="min-h-[60px] flex-row items-center gap-2 px-4 py-2">
			{kind === 'sheet' && <IconButton icon={X} label={t('close')} onPress={onClose} />}
			{kind === 'detail' && (
				<IconButton
					variant="plain"
					icon={ArrowLeft}
					label={t('back')}
					onPress={onClose}
					className="-ml-2.5 -mr-1"
				/>
			)}
			<Row className="flex-1 gap-x-2">
				<Text
					role="heading"
					aria-level={1}
					variant={kind === 'sheet' ? 'heading' : 'title'}
					className={cn(
						'shrink',
						isCentered ? 'flex-1 text-center' : 'grow basis-1/2',
						isCentered && !accessory && 'pr-[52px]',
					)}
				>
					{title}
				</Text>
				{accessory && <View className="max-w-full flex-row items-center gap-2.5">{accessory}</View>}
			</Row>
		</View>
	);
}
