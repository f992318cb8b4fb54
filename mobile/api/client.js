import axios from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;

/**
 * A failed request. `status` is undefined and `code` is `unreachable` when no response arrived;
 * `details` is the server's whole error object.
 */
export class ApiError extends Error {
	constructor({ response, message }) {
		const details = response?.data?.error ?? {};
		super(details.message ?? message);
		this.status = response?.status;
		this.code = details.code ?? (response ? 'unexpected_response' : 'unreachable');
		this.details = details;
	}
}

/**
 * Creates an axios client whose calls resolve to the response body and reject with an `ApiError`.
 *
 * @param {{ apiUrl: string, token?: string, onUnauthorized?: (error: ApiError) => void }} options
 * @returns {import('axios').AxiosInstance}
 */
export function createApiClient({ apiUrl, token, onUnauthorized }) {
	const client = axios.create({
		baseURL: apiUrl,
		timeout: REQUEST_TIMEOUT_MS,
		headers: token ? { Authorization: `Bearer ${token}` } : {},
	});
	client.interceptors.response.use(
		(response) => {
			// A proxy may answer 200 with a maintenance page, which must not count as a success.
			if (response.status !== 204 && typeof response.data === 'string') {
				throw new ApiError({ response, message: 'The response body is not JSON' });
			}
			return response.data;
		},
		(axiosError) => {
			const error = new ApiError(axiosError);
			if (error.status === 401) onUnauthorized?.(error);
			throw error;
		},
	);
	return client;
}
