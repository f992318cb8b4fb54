function loadHiddenFrame(html) {
	const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, inert: true });
	// A frame with `display: none` prints blank in some browsers.
	frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
	return new Promise((resolve) => {
		frame.addEventListener('load', () => resolve(frame), { once: true });
		document.body.append(frame);
	});
}

/** Prints `html` from a frame, because expo-print in a browser prints the app's page instead. */
async function printDocument({ html, fileName }) {
	const frame = await loadHiddenFrame(html);
	const appTitle = document.title;
	// The dialog names a saved PDF after the top document's title.
	document.title = fileName.replace(/\.pdf$/, '');
	frame.contentWindow.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
	frame.contentWindow.print();
	document.title = appTitle;
}

/** A browser makes a PDF only through the "Save as PDF" destination of its print dialog. */
export const printer = { printDocument, savePdf: printDocument };
