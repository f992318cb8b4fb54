import { buildDailyDoses } from '@fernshade/core/testing';
import { addMonths } from '@fernshade/core/time';
import { buildRecord } from './api.js';

/** Builds two acute medications, a current preventive and a stopped one. */
export function buildMedicationRecords() {
	return [
		{ name: 'Sumatriptan', strength: '50 mg', drugClass: 'triptan', isAcute: true },
		{ name: 'Naproxen', strength: '500 mg', drugClass: 'non_opioid_analgesic', isAcute: true },
		{
			name: 'Propranolol',
			strength: '80 mg',
			drugClass: 'beta_blocker',
			isAcute: false,
			startDate: '2025-10-01',
		},
		{
			name: 'Topiramate',
			drugClass: 'antiseizure',
			isAcute: false,
			startDate: '2024-11-05',
			endDate: '2025-08-20',
		},
	].map((fields) => buildRecord('medication', fields));
}

/** Builds a dose of Sumatriptan on the first `dayCounts[index]` days of consecutive months. */
export function buildMonthlyDoses(startMonth, dayCounts, fields) {
	return dayCounts.flatMap((dayCount, index) =>
		buildDailyDoses(addMonths(startMonth, index), dayCount, fields),
	);
}
