// The fictional member whom the generator simulates. Numbers are probabilities per attack.
import { findCatalogMedication } from '@fernshade/core/catalogs';

function describeMedication(name, strength) {
	const { drugClass, use } = findCatalogMedication(name);
	return { name, strength, drugClass, isAcute: use === 'acute' };
}

export const TRIPTAN = describeMedication('Sumatriptan', '50 mg');
export const NSAID = describeMedication('Naproxen', '500 mg');
export const GEPANT = describeMedication('Ubrogepant', '100 mg');

export const HELPED_PROBABILITIES = new Map([
	[TRIPTAN, 0.76],
	[NSAID, 0.4],
	[GEPANT, 0.6],
]);

/** Offsets are in months from the current one. */
export const PREVENTIVE_COURSES = [
	{ medication: describeMedication('Amitriptyline', '25 mg'), startOffset: -70, endOffset: -55 },
	{ medication: describeMedication('Topiramate', '100 mg'), startOffset: -14, endOffset: -5 },
	{ medication: describeMedication('Propranolol', '80 mg'), startOffset: -3, endOffset: null },
];

export const SYMPTOM_PROBABILITIES = {
	light_sensitivity: 0.85,
	nausea: 0.62,
	one_sided_pain: 0.55,
	throbbing: 0.45,
	sound_sensitivity: 0.38,
	worse_with_activity: 0.22,
	neck_pain: 0.16,
	brain_fog: 0.14,
	aura: 0.1,
};

export const TRIGGER_PROBABILITIES = {
	poor_sleep: 0.38,
	stress: 0.34,
	missed_meal: 0.17,
	bright_light: 0.08,
	alcohol: 0.06,
	'Long drive': 0.04,
};

export const WARNING_SIGN_PROBABILITIES = {
	yawning: 0.45,
	stiff_neck: 0.36,
	tiredness: 0.3,
	poor_concentration: 0.16,
	food_cravings: 0.1,
	irritability: 0.1,
};

export const HELPED_NOTES = {
	withRelief: [
		'Took it early this time and it eased within two hours.',
		'Tablet at the first twinge, then an hour lying down.',
		'Ate something with the tablet. Less nausea than usual.',
		'Tablet, strong coffee and no screens.',
		'A nap once the tablet started working.',
	],
	withoutRelief: [
		'Dark room and a cold pack.',
		'Only sleep helped.',
		'Heat pad on my neck took the edge off.',
		'Ginger tea for the nausea, earplugs for the rest.',
	],
};

export const ATTACK_NOTES = [
	'Behind the left eye again.',
	'Right side this time.',
	'Busy week at work.',
	'Started in my neck and moved up.',
	'Felt washed out afterwards.',
];

export const EARLY_SIGN_NOTES = [
	'Not sure yet.',
	'That familiar feeling.',
	'Taking it easy today.',
];
