import { normalizeChip } from '@fernshade/core/catalogs';
import { nameSchema } from '@fernshade/core/schemas';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import BoundField from '@/components/ui/BoundField';
import Button from '@/components/ui/Button';
import Sheet from '@/components/ui/Sheet';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const customChipSchema = z.object({ text: nameSchema });

export default function CustomChipSheet({ field, onAdd, onClose }) {
	const { t } = useTranslation('attacks');
	const form = useSchemaForm(customChipSchema, { text: '' });
	const submit = form.handleSubmit(({ text }) => {
		onAdd(normalizeChip(text));
		onClose();
	});

	return (
		<Sheet
			title={t('chips.addOwn')}
			onClose={() => (form.getValues('text').trim() ? submit() : onClose())}
			footer={<Button label={t('chips.add')} onPress={submit} />}
		>
			<BoundField
				control={form.control}
				name="text"
				label={t(`chips.customLabels.${field}`)}
				hint={t('chips.customHint')}
				autoFocus
				onSubmitEditing={submit}
			/>
		</Sheet>
	);
}
