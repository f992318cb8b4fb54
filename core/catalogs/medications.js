import { getNameKey } from './nameKey.js';

/**
 * Common migraine medications. `use` is `acute`, `preventive` or `both`. The list is model-compiled
 * from public consumer information; it only presets fields that the member can change.
 */
export const MEDICATION_CATALOG = [
	['Sumatriptan', 'triptan', 'acute', ['Imitrex', 'Tosymra', 'Zembrace', 'Onzetra', 'Imigran']],
	['Rizatriptan', 'triptan', 'acute', ['Maxalt', 'RizaFilm']],
	['Zolmitriptan', 'triptan', 'acute', ['Zomig']],
	['Eletriptan', 'triptan', 'acute', ['Relpax']],
	['Naratriptan', 'triptan', 'acute', ['Amerge', 'Naramig']],
	['Almotriptan', 'triptan', 'acute', ['Axert', 'Almogran']],
	['Frovatriptan', 'triptan', 'acute', ['Frova', 'Migard']],
	['Sumatriptan + naproxen', 'triptan_combination', 'acute', ['Treximet', 'Suvexx']],
	['Dihydroergotamine', 'ergot', 'acute', ['DHE 45', 'Migranal', 'Trudhesa']],
	['Ergotamine', 'ergot', 'acute', ['Ergomar', 'Cafergot']],
	['Ubrogepant', 'gepant', 'acute', ['Ubrelvy']],
	['Rimegepant', 'gepant', 'both', ['Nurtec ODT', 'Vydura']],
	['Zavegepant', 'gepant', 'acute', ['Zavzpret']],
	['Lasmiditan', 'ditan', 'acute', ['Reyvow']],
	['Acetaminophen (paracetamol)', 'non_opioid_analgesic', 'acute', ['Tylenol', 'Panadol']],
	['Aspirin', 'non_opioid_analgesic', 'acute', ['Bayer', 'Disprin']],
	['Ibuprofen', 'non_opioid_analgesic', 'acute', ['Advil', 'Motrin', 'Nurofen']],
	['Naproxen', 'non_opioid_analgesic', 'acute', ['Aleve', 'Naprosyn']],
	['Diclofenac', 'non_opioid_analgesic', 'acute', ['Cambia', 'Cataflam', 'Voltaren']],
	['Indomethacin', 'non_opioid_analgesic', 'acute', ['Indocin']],
	['Celecoxib', 'non_opioid_analgesic', 'acute', ['Elyxyb', 'Celebrex']],
	['Ketorolac', 'non_opioid_analgesic', 'acute', ['Toradol', 'Sprix']],
	[
		'Acetaminophen + aspirin + caffeine',
		'combination_analgesic',
		'acute',
		['Excedrin Migraine', 'Anadin Extra'],
	],
	['Butalbital + acetaminophen + caffeine', 'combination_analgesic', 'acute', ['Fioricet']],
	['Acetaminophen + codeine', 'combination_analgesic', 'acute', ['co-codamol', 'Tylenol 3']],
	['Hydrocodone + acetaminophen', 'combination_analgesic', 'acute', ['Vicodin', 'Norco']],
	['Oxycodone + acetaminophen', 'combination_analgesic', 'acute', ['Percocet']],
	['Tramadol', 'opioid', 'acute', ['Ultram']],
	['Codeine', 'opioid', 'acute', []],
	['Dihydrocodeine', 'opioid', 'acute', []],
	['Hydrocodone', 'opioid', 'acute', ['Hysingla']],
	['Oxycodone', 'opioid', 'acute', ['OxyContin', 'Roxicodone', 'Endone']],
	['Morphine', 'opioid', 'acute', ['MS Contin', 'Oramorph']],
	['Hydromorphone', 'opioid', 'acute', ['Dilaudid']],
	['Tapentadol', 'opioid', 'acute', ['Nucynta', 'Palexia']],
	['Meperidine (pethidine)', 'opioid', 'acute', ['Demerol']],
	['Butorphanol', 'opioid', 'acute', ['Stadol']],
	['Metoclopramide', 'antiemetic', 'acute', ['Reglan', 'Maxolon']],
	['Prochlorperazine', 'antiemetic', 'acute', ['Compazine', 'Stemetil', 'Buccastem']],
	['Domperidone', 'antiemetic', 'acute', ['Motilium']],
	['Ondansetron', 'antiemetic', 'acute', ['Zofran']],
	['Erenumab', 'cgrp_antibody', 'preventive', ['Aimovig']],
	['Fremanezumab', 'cgrp_antibody', 'preventive', ['Ajovy']],
	['Galcanezumab', 'cgrp_antibody', 'preventive', ['Emgality']],
	['Eptinezumab', 'cgrp_antibody', 'preventive', ['Vyepti']],
	['Atogepant', 'gepant', 'preventive', ['Qulipta', 'Aquipta']],
	['OnabotulinumtoxinA', 'neurotoxin', 'preventive', ['Botox']],
	['Propranolol', 'beta_blocker', 'preventive', ['Inderal']],
	['Metoprolol', 'beta_blocker', 'preventive', ['Lopressor', 'Toprol-XL']],
	['Timolol', 'beta_blocker', 'preventive', ['Blocadren']],
	['Topiramate', 'antiseizure', 'preventive', ['Topamax', 'Trokendi XR']],
	['Divalproex (valproate)', 'antiseizure', 'preventive', ['Depakote', 'Epilim']],
	['Amitriptyline', 'tricyclic_antidepressant', 'preventive', ['Elavil', 'Endep']],
	['Nortriptyline', 'tricyclic_antidepressant', 'preventive', ['Pamelor']],
	['Venlafaxine', 'snri', 'preventive', ['Effexor']],
	['Candesartan', 'angiotensin_receptor_blocker', 'preventive', ['Atacand']],
	['Flunarizine', 'calcium_channel_blocker', 'preventive', ['Sibelium']],
	['Magnesium', 'supplement', 'preventive', []],
	['Riboflavin (vitamin B2)', 'supplement', 'preventive', []],
	['Coenzyme Q10 (CoQ10)', 'supplement', 'preventive', []],
	['Melatonin', 'supplement', 'preventive', []],
	['Feverfew', 'supplement', 'preventive', []],
].map(([name, drugClass, use, brandNames]) => ({ name, drugClass, use, brandNames }));

// "Acetaminophen (paracetamol)" is also indexed under each of its two generic names.
const medicationsByNameKey = new Map(
	MEDICATION_CATALOG.flatMap((medication) =>
		[medication.name, ...medication.name.split(/[()]/), ...medication.brandNames]
			.filter(Boolean)
			.map((name) => [getNameKey(name), medication]),
	),
);

/**
 * Finds the catalog entry with exactly this generic or brand name, ignoring case and spacing.
 *
 * @param {string} name
 * @returns {{ name: string, drugClass: string, use: string, brandNames: string[] } | null}
 */
export function findCatalogMedication(name) {
	return medicationsByNameKey.get(getNameKey(name)) ?? null;
}

/**
 * Tells whether a drug is prescribed both acutely and preventively, so that the member must say which.
 *
 * @param {string} name
 * @returns {boolean}
 */
export function isUsedBothWays(name) {
	return findCatalogMedication(name)?.use === 'both';
}
