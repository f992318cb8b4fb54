import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import MigraineModeButton from '@/components/home/MigraineModeButton';
import IconButton from '@/components/ui/IconButton';
import ProgressBar from '@/components/ui/ProgressBar';
import Text from '@/components/ui/Text';
import { goBack } from '@/lib/navigation';

export default function StepHeader({ stepNumber, stepCount }) {
	const { t } = useTranslation('onboarding');
	return (
		<View className="flex-row items-center justify-between gap-2">
			<View className="w-11">
				{stepNumber > 1 && <IconButton icon={ArrowLeft} label={t('back')} onPress={goBack} />}
			</View>
			<View className="min-w-28 shrink gap-1.5">
				<Text variant="caption" tone="muted" weight="medium" className="text-center">
					{t('progress', { stepNumber, stepCount })}
				</Text>
				<ProgressBar fraction={stepNumber / stepCount} />
			</View>
			<MigraineModeButton />
		</View>
	);
}
