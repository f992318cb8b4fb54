import which from 'which';

const DISABLED_FEATURES = [
	// Each context's window would render two address-bar popups, which is most of its start-up cost.
	'WebUIOmniboxAimPopup',
	'WebUIOmniboxPopup',
	// Chromium reads only the last `--disable-features`, so Playwright's defaults are repeated.
	'AimEnabled',
	'AvoidCorsURLLoaderRestartOnRedirect',
	'AvoidUnnecessaryBeforeUnloadCheckSync',
	'DestroyProfileOnBrowserClose',
	'HttpsFirstBalancedModeAutoEnable',
	'HttpsUpgrades',
	'LensOverlay',
	'MediaRouter',
	'NetworkTimeServiceQuerying',
	'OptimizationHints',
	'PaintHolding',
	'PreconnectToSearch',
];

function findChromium() {
	const executablePath =
		process.env.CHROMIUM_PATH ??
		['chromium', 'chromium-browser', 'google-chrome']
			.map((name) => which.sync(name, { nothrow: true }))
			.find(Boolean);
	if (!executablePath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
	return executablePath;
}

export const LAUNCH_OPTIONS = {
	executablePath: findChromium(),
	args: ['--disable-gpu', `--disable-features=${DISABLED_FEATURES.join(',')}`],
};

export const DEVICE_OPTIONS = { viewport: { width: 390, height: 844 }, locale: 'en-GB' };
