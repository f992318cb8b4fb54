import path from 'node:path';

const MAX_PAGE_COUNT = 5;

/** Scrolls the shown screen to its page `pageIndex`, and tells whether more content follows. */
function scrollToPage(page, pageIndex) {
	return page.evaluate(async (index) => {
		const scroller = [...document.querySelectorAll('div')].findLast(
			(element) =>
				element.scrollHeight > element.clientHeight + 20 &&
				getComputedStyle(element).overflowY === 'auto' &&
				!element.closest('[aria-hidden="true"]'),
		);
		if (!scroller) return false;
		scroller.scrollTop = index * (scroller.clientHeight - 40);
		await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
		return scroller.scrollTop + scroller.clientHeight < scroller.scrollHeight - 20;
	}, pageIndex);
}

/** Saves `NAME.INDEX.png` for each scrolled page of the screen, when `SCREENSHOT_DIRECTORY` is set. */
export async function saveScreenshots(page, name) {
	const directory = process.env.SCREENSHOT_DIRECTORY;
	if (!directory) return;
	for (let index = 0, hasMore = true; hasMore && index < MAX_PAGE_COUNT; index += 1) {
		hasMore = await scrollToPage(page, index);
		await page.screenshot({
			path: path.join(directory, `${name}.${index}.png`),
			style: 'aside { display: none }',
		});
	}
	await scrollToPage(page, 0);
}
