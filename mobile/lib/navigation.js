import { router } from 'expo-router';

/** Leaves the current screen, for Home when a link opened it directly. */
export function goBack() {
	if (router.canGoBack()) router.back();
	else router.replace('/');
}

/** Closes every screen above the tabs and shows Home. */
export function goHome() {
	router.dismissTo('/');
}
