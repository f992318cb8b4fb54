import { MAX_PAIN_LEVEL } from '@fernshade/core/records';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Field from '@/components/ui/Field';
import Pressable from '@/components/ui/Pressable';
import Text from '@/components/ui/Text';
import { PAIN_LEVELS } from './painLevels';

const ROWS = [PAIN_LEVELS.slice(0, 6), PAIN_LEVELS.slice(6)];

export default function PainKeypad({ onSelect }) {
	const { t } = useTranslation('attacks');
	return (
		<Field label={t('pain.add')}>
			<View className="-m-[3px]">
				{ROWS.map((levels) => (
					<View key={levels[0]} className="flex-row">
						{levels.map((level) => (
							<Pressable
								key={level}
								role="button"
								aria-label={t('pain.addLevel', { level })}
								onPress={() => onSelect(level)}
								className={`p-[3px] active:opacity-70 ${level === MAX_PAIN_LEVEL ? 'w-2/6' : 'w-1/6'}`}
							>
								<View className="h-12 items-center justify-center rounded-[10px] bg-muted">
									<Text weight="medium" maxScale={1.75}>
										{level}
									</Text>
								</View>
							</Pressable>
						))}
					</View>
				))}
			</View>
		</Field>
	);
}
