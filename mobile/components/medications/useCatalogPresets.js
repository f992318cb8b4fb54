import { createMedicationDraft, getDrugKey } from '@fernshade/core/catalogs';
import { useRef } from 'react';

/**
 * Returns the change handlers of the medication form. Class and use follow the name until the
 * member sets them. The use of an existing entry never changes by itself, as it decides the count.
 *
 * @param {(changes: object) => void} setValues - From `useRecordForm`.
 * @param {object | null} medication - The entry being edited.
 * @returns {{ setName: Function, selectMedication: Function, overridePreset: Function }}
 */
export function useCatalogPresets(setValues, medication) {
	const overridesRef = useRef(medication ? { isAcute: medication.isAcute } : {});

	function applyPresets({ name, isAcute, drugClass }) {
		const keepsClass =
			medication && (!drugClass || getDrugKey(name) === getDrugKey(medication.name));
		setValues({
			name,
			isAcute,
			drugClass: keepsClass ? medication.drugClass : drugClass,
			...overridesRef.current,
		});
	}

	return {
		setName: (name) => applyPresets({ ...createMedicationDraft(name), name }),
		selectMedication(suggestion) {
			applyPresets(suggestion);
			if (suggestion.strength) setValues({ strength: suggestion.strength });
		},
		overridePreset(field, value) {
			overridesRef.current[field] = value;
			setValues({ [field]: value });
		},
	};
}
