import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * Sends one request at a time, since a second code would replace the first. A busy button is not
 * enough: `isPending` lags a double tap, and the keyboard's submit key stays enabled.
 *
 * @param {import('@tanstack/react-query').UseMutationOptions} options
 * @returns {{ isPending: boolean, sendRequest: (variables: unknown) => void }}
 */
export function useSignInRequest(options) {
	const isPendingRef = useRef(false);
	const { isPending, mutate } = useMutation({
		...options,
		onSettled: () => {
			isPendingRef.current = false;
		},
	});

	function sendRequest(variables) {
		if (isPendingRef.current) return;
		isPendingRef.current = true;
		mutate(variables);
	}

	return { isPending, sendRequest };
}
