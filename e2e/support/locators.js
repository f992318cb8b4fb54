// Screens below the top of the stack stay in the document, so these match only what is shown.

/** Locates a button by its exact name, or by a pattern. */
export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

/** Locates shown text by its exact content, or by a pattern. */
export function getText(scope, text) {
	const shownElements = scope.locator(':not([aria-hidden="true"] *)');
	return scope.getByText(text, { exact: true }).and(shownElements).filter({ visible: true });
}

/** Switches to one of the five tabs. */
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Locates a switch by the start of its name, which a description may follow. */
export const getSwitch = (scope, title) =>
	scope.getByRole('switch', { name: new RegExp(`^${title}`) });
