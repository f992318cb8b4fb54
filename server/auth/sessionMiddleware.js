const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/**
 * Creates the middleware that requires a bearer token. It sets `request.user`, the row of `users`,
 * and `request.session`, `{ id, createdAt }`.
 *
 * @param {{ sessionStore: object }} services
 * @returns {import('express').RequestHandler}
 */
export function createSessionMiddleware({ sessionStore }) {
	return async (request, _response, next) => {
		const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
		const { user, session } = await sessionStore.authenticateToken(token);
		request.user = user;
		request.session = session;
		next();
	};
}
