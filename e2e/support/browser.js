import which from 'which';

function findChromium() {
	const executablePath =
		process.env.CHROMIUM_PATH ??
		['chromium', 'chromium-browser', 'google-chrome']
			.map((name) => which.sync(name, { nothrow: true }))
			.find(Boolean);
	if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
	return executablePath;
}

export const LAUNCH_OPTIONS = { executablePath: findChromium(), args: ['--disable-gpu'] };

export const DEVICE_OPTIONS = { viewport: { width: 390, height: 844 }, locale: 'en-GB' };
