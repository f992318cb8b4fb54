import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '@/components/ui/Card';
import Field from '@/components/ui/Field';
import Row from '@/components/ui/Row';
import Slider from '@/components/ui/Slider';
import Text from '@/components/ui/Text';
import { describePainLevel, PAIN_LEVELS } from './painLevels';

const STOPS = PAIN_LEVELS.map((level) => ({ value: level, label: String(level) }));

/** The 0–10 slider with its level in figures and words. `value` is null until the member chooses. */
export default function PainLevelField({ label, accessory, error, value, onChange }) {
	const { t } = useTranslation('attacks');
	const [previewLevel, setPreviewLevel] = useState(null);
	const level = previewLevel ?? value;
	const description = level === null ? t('pain.unset') : describePainLevel(level);

	return (
		<Field error={error}>
			<Card contentClassName="gap-0 px-2 pb-2">
				<Row className="px-2">
					<Text variant="heading" className="shrink">
						{label}
					</Text>
					{accessory}
				</Row>
				<View aria-hidden className="items-center pt-1">
					<Text variant="display" tone={level === null ? 'muted' : 'pain'}>
						{level ?? '–'}
					</Text>
					<Text variant="secondary" tone="muted" className="text-center">
						{description}
					</Text>
				</View>
				<Slider
					label={label}
					tone="pain"
					stops={STOPS}
					value={value}
					valueText={level === null ? t('notSet') : `${level}, ${description}`}
					onChange={onChange}
					onPreview={setPreviewLevel}
				/>
			</Card>
		</Field>
	);
}
