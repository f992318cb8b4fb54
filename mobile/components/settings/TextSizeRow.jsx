import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '@/components/ui/ListRow';
import { useTheme } from '@/context/ThemeContext';
import TextSizeSheet, { formatTextScale } from './TextSizeSheet';

export default function TextSizeRow() {
	const { t } = useTranslation('settings');
	const { textScale } = useTheme();
	const [isEditing, setIsEditing] = useState(false);
	return (
		<>
			<ListRow
				icon={ALargeSmall}
				title={t('textSize.title')}
				value={formatTextScale(textScale)}
				onPress={() => setIsEditing(true)}
			/>
			{isEditing && <TextSizeSheet onClose={() => setIsEditing(false)} />}
		</>
	);
}
