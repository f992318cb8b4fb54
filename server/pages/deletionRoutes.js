import { ACCOUNT_DELETION_INFORMATION } from '@fernshade/core/legal';
import {
	codeRequestSchema,
	DELETION_CONFIRMATION,
	sessionRequestSchema,
} from '@fernshade/core/schemas';
import { Router } from 'express';
import * as z from 'zod/mini';
import { deleteAccount } from '../account/deleteAccount.js';
import { CODE_LIFETIME_MINUTES, redeemEmailCode, sendEmailCode } from '../auth/emailCodes.js';
import { parseFormBody } from '../http/bodyParsers.js';
import { reportError } from '../http/errorHandler.js';
import { renderPage } from './renderPage.js';

const PURPOSE = 'deleteAccount';

const FIELD_ERRORS = {
	email: 'Check this address. It should look like name@example.org.',
	code: 'That code is wrong or has expired. Use the one in our latest email, or send a new one.',
	confirmation: `Type ${DELETION_CONFIRMATION} in capital letters.`,
};
const ERRORS_BY_CODE = {
	invalid_code: { code: FIELD_ERRORS.code },
	undeliverable_email: { email: 'We could not deliver to this address. Check its spelling.' },
	rate_limited: { form: 'There have been too many tries. Please try again in an hour.' },
};
const SERVER_ERRORS = {
	form: 'Something went wrong on our side. Please try again in a few minutes.',
};

const DELETED_VIEW = {
	title: 'Your account is deleted',
	summary:
		'Your log is gone from our server, and each of your devices erases its copy the next time it connects. Take care.',
};
const NO_ACCOUNT_VIEW = {
	title: 'No account uses this address',
	summary:
		'There was nothing to delete. If you signed in with another address, start again with that one.',
};

const confirmationFormSchema = z.extend(sessionRequestSchema, {
	confirmation: z.pipe(z.string().check(z.trim()), z.literal(DELETION_CONFIRMATION)),
	shouldDeletePostBodies: z.prefault(z.stringbool(), 'off'),
});

function renderForm(response, templateName, { errors = {}, values = response.req.body } = {}) {
	renderPage(response, templateName, {
		...ACCOUNT_DELETION_INFORMATION,
		codeLifetimeMinutes: CODE_LIFETIME_MINUTES,
		values,
		errors,
	});
}

/** Creates a handler that, on any failure, shows the form again with its values and a message. */
function createFormHandler({ logger }, { templateName, schema }, onSubmit) {
	return async (request, response) => {
		const result = schema.safeParse(request.body ?? {});
		if (!result.success) {
			const errors = result.error.issues.map(({ path: [name] }) => [name, FIELD_ERRORS[name]]);
			renderForm(response.status(400), templateName, { errors: Object.fromEntries(errors) });
			return;
		}
		try {
			await onSubmit({ ...result.data, ip: request.ip, purpose: PURPOSE }, response);
		} catch (error) {
			const { status, code, headers } = reportError(logger, error);
			renderForm(response.status(status).set(headers), templateName, {
				errors: ERRORS_BY_CODE[code] ?? SERVER_ERRORS,
			});
		}
	};
}

/**
 * Creates the public pages that delete an account by emailed code, for members without the app.
 *
 * @param {object} services
 * @returns {Router}
 */
export function createDeletionPageRouter(services) {
	const requestForm = { templateName: 'deletionRequest', schema: codeRequestSchema };
	const confirmationForm = { templateName: 'deletionConfirmation', schema: confirmationFormSchema };

	async function sendCode(codeRequest, response) {
		await sendEmailCode(services, codeRequest);
		const values = { ...response.req.body, code: '' };
		renderForm(response, confirmationForm.templateName, { values });
	}

	async function confirmDeletion({ shouldDeletePostBodies, ...attempt }, response) {
		const { isDeleted, sessionIds } = await redeemEmailCode(
			services,
			attempt,
			(transaction, authSubject) =>
				deleteAccount(transaction, { authSubject, shouldDeletePostBodies }),
		);
		services.realtime.disconnectSessions(sessionIds);
		renderPage(response, 'document', isDeleted ? DELETED_VIEW : NO_ACCOUNT_VIEW);
	}

	return Router()
		.get('/delete-account', (_request, response) => renderForm(response, requestForm.templateName))
		.post('/delete-account', parseFormBody, createFormHandler(services, requestForm, sendCode))
		.get('/delete-account/confirm', (_request, response) => response.redirect('/delete-account'))
		.post(
			'/delete-account/confirm',
			parseFormBody,
			createFormHandler(services, confirmationForm, confirmDeletion),
		);
}
