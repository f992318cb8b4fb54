import axe from 'axe-core';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Lists the page's WCAG 2.2 AA violations, one line per element. */
export async function findViolations(page) {
	if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(axe.source);
	return page.evaluate(async (tags) => {
		const context = { exclude: ['#login-panel'] };
		const { violations } = await globalThis.axe.run(context, {
			runOnly: tags,
			resultTypes: ['violations'],
		});
		return violations.flatMap(({ id, nodes }) =>
			nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
		);
	}, WCAG_TAGS);
}

/** Lists shown texts that extend past the window or past an ancestor that clips them. */
export function findClippedTexts(page) {
	return page.evaluate(() => {
		const TOLERANCE = 2;

		function isClipped(textNode) {
			const range = document.createRange();
			range.selectNodeContents(textNode);
			const text = range.getBoundingClientRect();
			const parent = textNode.parentElement.getBoundingClientRect();
			// A space at a line break hangs outside its element, so the element bounds the text.
			const right = Math.min(text.right, parent.right);
			let isScrollable = false;
			for (let element = textNode.parentElement; element; element = element.parentElement) {
				const { overflowX, overflowY, webkitLineClamp } = getComputedStyle(element);
				if (overflowX === 'visible') continue;
				isScrollable ||= overflowY === 'auto' || webkitLineClamp !== 'none';
				const box = element.getBoundingClientRect();
				if (text.left < box.left - TOLERANCE || right > box.right + TOLERANCE) return true;
				if (
					!isScrollable &&
					(text.top < box.top - TOLERANCE || text.bottom > box.bottom + TOLERANCE)
				)
					return true;
			}
			return false;
		}

		const clippedTexts = [];
		const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
		while (walker.nextNode()) {
			const { parentElement, data } = walker.currentNode;
			const isShown =
				data.trim() &&
				parentElement.checkVisibility() &&
				!parentElement.closest('[inert], aside, textarea');
			if (isShown && isClipped(walker.currentNode)) clippedTexts.push(data);
		}
		return clippedTexts;
	});
}

/** Lists the painted colors that have a channel brighter than every channel of `brightestColor`. */
export function findBrighterColors(page, brightestColor) {
	return page.evaluate((hexColor) => {
		const maxChannel = Math.max(...hexColor.match(/\w\w/g).map((hex) => parseInt(hex, 16)));
		const colors = [...document.querySelectorAll('body, body *:not(aside, aside *)')]
			.filter((element) => element.checkVisibility())
			.flatMap((element) => {
				const { backgroundColor, borderTopColor, borderTopWidth, color, fill, stroke } =
					getComputedStyle(element);
				const hasText = [...element.childNodes].some(
					(node) => node.nodeType === Node.TEXT_NODE && node.data.trim(),
				);
				return element instanceof SVGElement
					? [fill, stroke]
					: [backgroundColor, hasText && color, borderTopWidth !== '0px' && borderTopColor];
			});
		return [...new Set(colors)].filter((color) => {
			const [red, green, blue, alpha = 1] = /^rgb/.test(color) ? color.match(/[\d.]+/g) : [0, 0, 0];
			return Math.max(red, green, blue) * alpha > maxChannel;
		});
	}, brightestColor);
}
