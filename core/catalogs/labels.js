// English labels of stored keys, shared by the app's i18n resources, the summary and the CSV export.

export const DRUG_CLASS_LABELS = {
	triptan: 'Triptan',
	triptan_combination: 'Triptan combination',
	ergot: 'Ergot',
	gepant: 'Gepant',
	ditan: 'Ditan',
	non_opioid_analgesic: 'Simple painkiller or NSAID',
	combination_analgesic: 'Combination painkiller',
	opioid: 'Opioid',
	antiemetic: 'Anti-nausea',
	cgrp_antibody: 'CGRP antibody',
	neurotoxin: 'Neurotoxin',
	beta_blocker: 'Beta blocker',
	antiseizure: 'Antiseizure',
	tricyclic_antidepressant: 'Tricyclic antidepressant',
	snri: 'SNRI',
	angiotensin_receptor_blocker: 'Angiotensin receptor blocker',
	calcium_channel_blocker: 'Calcium channel blocker',
	supplement: 'Supplement',
};

export const HELPED_LABELS = { yes: 'Yes', no: 'No', unsure: 'Unsure' };

export const DISABILITY_LABELS = { none: 'Not at all', partial: 'Partly', complete: 'Completely' };

export const OUTCOME_LABELS = {
	pending: 'Pending',
	became_attack: 'Became an attack',
	no_attack: 'No attack',
};
