import { idSchema } from '@fernshade/core/schemas';
import * as z from 'zod/mini';
import { parseInput } from './parseInput.js';

const pathParametersSchema = z.record(z.string(), idSchema);

function getRequestParameters({ params, query, user, session }, clock) {
	return {
		...parseInput(pathParametersSchema, params),
		user,
		userId: user.id,
		session,
		cursor: query.cursor,
		now: new Date(clock.now()),
	};
}

/**
 * Creates `createHandler(operation, bodySchema?)`, which makes an Express handler of an
 * `operation(database, parameters)`. The parameters are the parsed body, the path's ids, `user`,
 * `userId`, `session`, `cursor` and `now`. The result is sent as JSON, or as 204 if undefined.
 *
 * @param {{ database: object, clock: { now: () => number } }} services
 * @returns {(operation: Function, bodySchema?: object) => import('express').RequestHandler}
 */
export function createHandlerFactory({ database, clock }) {
	return (operation, bodySchema) => async (request, response) => {
		const result = await operation(database, {
			...(bodySchema && parseInput(bodySchema, request.body ?? {})),
			...getRequestParameters(request, clock),
		});
		if (result === undefined) response.status(204).end();
		else response.json(result);
	};
}
