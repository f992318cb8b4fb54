import axios, { AxiosError } from 'axios';

/**
 * Makes every axios client created afterwards send its requests to `handleRequest`.
 *
 * @param {(request: { method: string, url: string, path: string, params?: object, token?: string,
 *   body?: object }) => any} handleRequest - `path` includes the query string. It returns or resolves
 *   to `{ status, body }`, or to a falsy value for an unreachable server.
 * @returns {void}
 */
export function installApiAdapter(handleRequest) {
	axios.defaults.adapter = async (config) => {
		const reply = await handleRequest({
			method: config.method.toUpperCase(),
			url: config.url,
			path: axios.getUri({ ...config, baseURL: '' }),
			params: config.params,
			token: config.headers.Authorization?.replace('Bearer ', ''),
			body: config.data && JSON.parse(config.data),
		});
		if (!reply) throw new AxiosError('Network Error');
		const response = { status: reply.status ?? 200, data: JSON.stringify(reply.body), headers: {} };
		if (response.status >= 400)
			throw new AxiosError('Request failed', undefined, config, null, response);
		return response;
	};
}
