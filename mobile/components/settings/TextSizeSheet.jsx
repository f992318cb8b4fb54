import { MAX_TEXT_SCALE, MIN_TEXT_SCALE } from '@fernshade/core/profile';
import i18next from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Sheet from '@/components/ui/Sheet';
import Slider from '@/components/ui/Slider';
import Text from '@/components/ui/Text';
import { ThemeContext, useTheme } from '@/context/ThemeContext';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';
import { resolveTextScale } from '@/lib/theme';

const SCALE_STEP = 0.25;
const TEXT_SCALES = Array.from(
	{ length: (MAX_TEXT_SCALE - MIN_TEXT_SCALE) / SCALE_STEP + 1 },
	(_, index) => MIN_TEXT_SCALE + index * SCALE_STEP,
);

/** Formats a text scale as a percentage: 1.25 as "125%". */
export const formatTextScale = (textScale) =>
	i18next.t('settings:textSize.percent', { percent: Math.round(textScale * 100) });

function TextSample({ textScale }) {
	const { t } = useTranslation('settings');
	return (
		<ThemeContext value={{ ...useTheme(), textScale }}>
			<Card contentClassName="gap-0.5">
				<Text variant="heading">{t('textSize.sampleTitle')}</Text>
				<Text tone="muted">{t('textSize.sampleBody')}</Text>
			</Card>
		</ThemeContext>
	);
}

export default function TextSizeSheet({ onClose }) {
	const { t } = useTranslation('settings');
	const { fontScale } = useWindowDimensions();
	const { textScale } = useProfile();
	const updateProfile = useUpdateProfile();
	const [previewScale, setPreviewScale] = useState(null);
	const selectedScale = previewScale ?? textScale;
	const effectiveScale = resolveTextScale(selectedScale, fontScale);

	// The footer is anchored to the bottom and has fixed heights, so no text size moves the slider.
	const footer = (
		<>
			<View className="h-20">
				<Slider
					label={t('textSize.title')}
					stops={TEXT_SCALES.map((value) => ({ value, label: formatTextScale(value) }))}
					value={Math.round(textScale / SCALE_STEP) * SCALE_STEP}
					valueText={formatTextScale(selectedScale)}
					onPreview={setPreviewScale}
					onChange={(value) => updateProfile({ textScale: value })}
				/>
			</View>
			<Button label={t('done')} onPress={onClose} className="h-14 py-0" />
		</>
	);

	return (
		<Sheet title={t('textSize.title')} onClose={onClose} footer={footer}>
			<TextSample textScale={effectiveScale} />
			{effectiveScale > selectedScale && (
				<Text variant="secondary" tone="muted">
					{t('textSize.systemIsLarger', { size: formatTextScale(effectiveScale) })}
				</Text>
			)}
		</Sheet>
	);
}
