import { pickChangedFields } from '@fernshade/core/collections';
import { summaryOptionsSchema } from '@fernshade/core/schemas';
import { useTranslation } from 'react-i18next';
import BoundField from '@/components/ui/BoundField';
import Button from '@/components/ui/Button';
import Field from '@/components/ui/Field';
import ListGroup from '@/components/ui/ListGroup';
import SegmentedControl from '@/components/ui/SegmentedControl';
import Sheet from '@/components/ui/Sheet';
import SwitchRow from '@/components/ui/SwitchRow';
import { saveSummaryOptions } from '@/database/summaryRepository';
import { useProfile } from '@/hooks/useProfile';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTrackingWrite } from '@/hooks/useTrackingWrite';

/** Edits the printed name, the optional sections and the paper size. Closing saves. */
export default function SummaryOptionsSheet({ options, onClose }) {
	const { t } = useTranslation('summary');
	const { cycleTracking } = useProfile();
	const writeTracking = useTrackingWrite();
	const { control, handleSubmit } = useSchemaForm(summaryOptionsSchema, options);

	const saveAndClose = handleSubmit(async (values) => {
		const changes = pickChangedFields(values, options);
		await writeTracking((writer) => saveSummaryOptions(writer, changes));
		onClose();
	});

	const renderSwitch = (name) => (
		<BoundField
			as={SwitchRow}
			control={control}
			name={name}
			title={t(`options.${name}`)}
			description={t(`options.${name}Hint`)}
		/>
	);
	return (
		<Sheet
			title={t('options.title')}
			onClose={saveAndClose}
			footer={<Button label={t('done')} onPress={saveAndClose} />}
		>
			<BoundField
				control={control}
				name="printedName"
				label={t('options.printedName')}
				hint={t('options.printedNameHint')}
				autoCapitalize="words"
				autoCorrect={false}
			/>
			<ListGroup title={t('options.include')}>
				{renderSwitch('includeNotes')}
				{cycleTracking && renderSwitch('includeCycle')}
			</ListGroup>
			<Field label={t('options.paperSize')}>
				<BoundField
					as={SegmentedControl}
					control={control}
					name="paperSize"
					label={t('options.paperSize')}
					options={summaryOptionsSchema.shape.paperSize.options.map((value) => ({
						value,
						label: t(`options.paperSizes.${value}`),
					}))}
				/>
			</Field>
		</Sheet>
	);
}
