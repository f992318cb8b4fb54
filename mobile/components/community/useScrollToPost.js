import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

/** Leaves the end of the previous card in view. */
const TOP_MARGIN = 120;

/**
 * Loads a list's pages until it holds a post, and scrolls to that post once.
 *
 * @param {object} list - The result of `usePagedQuery`.
 * @param {string} [postId]
 * @returns {{ ref: object, onLoad: () => void }} Props for `PagedList`.
 */
export function useScrollToPost({ query, items }, postId) {
	const listRef = useRef(null);
	const scrolledPostIdsRef = useRef(new Set());
	const [isLaidOut, setIsLaidOut] = useState(false);
	const isFocused = useIsFocused();
	const index = items?.findIndex(({ id }) => id === postId) ?? -1;
	const { fetchNextPage, fetchStatus, hasNextPage, isError } = query;
	const shouldLoadPage =
		Boolean(postId) && index < 0 && hasNextPage && fetchStatus === 'idle' && !isError;

	useEffect(() => {
		if (shouldLoadPage) fetchNextPage();
	}, [shouldLoadPage, items, fetchNextPage]);

	useEffect(() => {
		if (index < 0 || !isFocused || !isLaidOut || scrolledPostIdsRef.current.has(postId)) return;
		scrolledPostIdsRef.current.add(postId);
		listRef.current.scrollToIndex({ index, animated: false, viewOffset: -TOP_MARGIN });
	}, [index, isFocused, isLaidOut, postId]);

	return { ref: listRef, onLoad: () => setIsLaidOut(true) };
}
