import { v5 as createUuidV5 } from 'uuid';
import * as z from 'zod/mini';
import { DISABILITY_LEVELS, HELPED_VALUES, MAX_PAIN_LEVEL } from '../records/index.js';
import { compareEventTimes } from '../time/index.js';
import {
	createTextSchema,
	dateSchema,
	eventTimeSchema,
	idSchema,
	updatedAtSchema,
} from './fields.js';
import { addIssue } from './issues.js';

export const MAX_NAME_LENGTH = 100;
const MAX_STRENGTH_LENGTH = 50;
export const MAX_HELPED_NOTE_LENGTH = 500;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_CHIP_COUNT = 100;

const RECORD_ID_NAMESPACE = '5d0c2f6e-8a41-4b57-9c3e-71f4a6b9d208';

export const nameSchema = createTextSchema({ minimum: 1, maximum: MAX_NAME_LENGTH });
const noteSchema = createTextSchema({ maximum: MAX_NOTE_LENGTH });
const chipListSchema = z.array(nameSchema).check(z.maxLength(MAX_CHIP_COUNT));

const drugFields = {
	name: nameSchema,
	strength: z.nullable(createTextSchema({ maximum: MAX_STRENGTH_LENGTH })),
	drugClass: z.nullable(nameSchema),
	isAcute: z.boolean(),
};

/** The schema of each field by record type. Form schemas are composed from these. */
export const RECORD_FIELDS = {
	attack: {
		startAt: eventTimeSchema,
		endAt: z.nullable(eventTimeSchema),
		status: z.enum(['in_progress', 'ended']),
		symptoms: chipListSchema,
		triggers: chipListSchema,
		warningSigns: chipListSchema,
		helpedNote: createTextSchema({ maximum: MAX_HELPED_NOTE_LENGTH }),
		note: noteSchema,
		disabilityLevel: z.nullable(z.enum(DISABILITY_LEVELS)),
	},
	painPoint: {
		attackId: idSchema,
		at: eventTimeSchema,
		level: z.int().check(z.gte(0), z.lte(MAX_PAIN_LEVEL)),
	},
	medicationDose: {
		attackId: z.nullable(idSchema),
		...drugFields,
		takenAt: eventTimeSchema,
		helped: z.enum(HELPED_VALUES),
	},
	earlySign: { at: eventTimeSchema, signs: chipListSchema, note: noteSchema },
	cycleEntry: { startDate: dateSchema, endDate: z.nullable(dateSchema) },
	pressureReading: {
		observedAt: eventTimeSchema,
		pascals: z.number().check(z.positive()),
		stationId: nameSchema,
	},
	checkInSchedule: {
		timeLocal: z.iso.time({ precision: -1 }),
		days: z.array(z.int().check(z.gte(0), z.lte(6))).check(z.maxLength(7)),
		enabled: z.boolean(),
	},
	medication: { ...drugFields, startDate: z.nullable(dateSchema), endDate: z.nullable(dateSchema) },
	attackFreeDay: { date: dateSchema },
	noticeDismissal: { dismissedAt: eventTimeSchema },
};

export const RECORD_TYPES = Object.keys(RECORD_FIELDS);

/** The values of fields that a record may omit. */
export const FIELD_DEFAULTS = {
	attack: {
		endAt: null,
		symptoms: [],
		triggers: [],
		warningSigns: [],
		helpedNote: '',
		note: '',
		disabilityLevel: null,
	},
	medicationDose: { attackId: null, strength: null, drugClass: null, helped: 'unsure' },
	earlySign: { signs: [], note: '' },
	cycleEntry: { endDate: null },
	medication: { strength: null, drugClass: null, startDate: null, endDate: null },
};

function checkAttackWindow(context) {
	const { startAt, endAt, status } = context.value;
	if ((status === 'ended') !== (endAt !== null)) {
		addIssue(context, { code: 'status_mismatch', path: ['status'] });
	} else if (endAt !== null && compareEventTimes(endAt, startAt) <= 0) {
		addIssue(context, { code: 'end_not_after_start', path: ['endAt'] });
	}
}

/**
 * A Zod check that `endDate` is not before `startDate`. Either may be null.
 *
 * @param {{ value: { startDate: string | null, endDate: string | null }, issues: object[] }} context
 */
export function checkDateOrder(context) {
	const { startDate, endDate } = context.value;
	if (startDate !== null && endDate !== null && endDate < startDate) {
		addIssue(context, { code: 'end_date_before_start_date', path: ['endDate'] });
	}
}

const RECORD_CHECKS = {
	attack: [checkAttackWindow],
	cycleEntry: [checkDateOrder],
	medication: [checkDateOrder],
};

const envelopeFields = {
	type: z.enum(RECORD_TYPES),
	id: idSchema,
	updatedAt: updatedAtSchema,
	deleted: z.boolean(),
};
const envelopeSchema = z.object(envelopeFields);

const liveRecordSchemas = new Map(
	RECORD_TYPES.map((type) => [
		type,
		z.object({ ...envelopeFields, ...RECORD_FIELDS[type] }).check(...(RECORD_CHECKS[type] ?? [])),
	]),
);

/**
 * Validates a record with its `type`. Unknown keys are dropped, omitted optional fields get their
 * defaults, and a deleted record is reduced to `type`, `id`, `updatedAt` and `deleted`.
 *
 * @param {unknown} input
 * @returns {{ success: true, data: object } | { success: false, error: { issues: object[] } }}
 */
export function parseRecord(input) {
	const schema = input?.deleted === false && liveRecordSchemas.get(input.type);
	if (!schema) return envelopeSchema.safeParse(input);
	return schema.safeParse({ ...FIELD_DEFAULTS[input.type], ...input });
}

/**
 * Derives the id of a record that several devices may create independently.
 *
 * @param {string} type - The record type.
 * @param {...string} naturalKey - For example the date of an `attackFreeDay`.
 * @returns {string} A UUID v5.
 */
export function deriveRecordId(type, ...naturalKey) {
	return createUuidV5(JSON.stringify([type, ...naturalKey]), RECORD_ID_NAMESPACE);
}
