// Replaces what needs a device or Metro and is not covered by the jest-expo presets.
import 'react-native-gesture-handler/jestSetup';
import './fakeNotifeeModule';

jest.mock('react-native-worklets', () =>
	jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));

jest.mock('expo-linking', () => ({
	...jest.requireActual('expo-linking'),
	createURL: (path) => `fernshade://${path}`,
	getLinkingURL: () => null,
	addEventListener: () => ({ remove() {} }),
}));

jest.mock('expo-location', () => ({
	...jest.requireActual('expo-location'),
	getCurrentPositionAsync: jest.fn(),
	getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
	getLastKnownPositionAsync: jest.fn(async () => null),
	requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

jest.mock('@notifee/react-native', () => {
	const { NativeModules } = jest.requireActual('react-native');
	NativeModules.NotifeeApiModule = jest.requireActual('./fakeNotifeeModule').fakeNotifeeModule;
	return jest.requireActual('@notifee/react-native');
});

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
	BackgroundTaskResult: { Success: 1 },
	registerTaskAsync: jest.fn(async () => {}),
	unregisterTaskAsync: jest.fn(async () => {}),
}));

jest.mock('@react-native-community/datetimepicker', () => {
	const { NativeModules } = jest.requireActual('react-native');
	for (const pickerName of ['Date', 'Time', 'MaterialDate', 'MaterialTime'])
		NativeModules[`RNC${pickerName}Picker`] = { open: jest.fn() };
	return jest.requireActual('@react-native-community/datetimepicker');
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
	const createMeasurer = (height) => () => ({ x: 0, y: 0, width: 390, height });
	return {
		...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
		measureParentSize: createMeasurer(800),
		measureFirstChildLayout: createMeasurer(800),
		measureItemLayout: createMeasurer(80),
	};
});

// `require.context` is provided by Metro.
jest.mock('@/routeContext', () => {
	const keys = jest
		.requireActual('node:fs')
		.readdirSync(`${__dirname}/../app`, { recursive: true })
		.filter((fileName) => fileName.endsWith('.jsx'))
		.map((fileName) => `./${fileName}`);
	const loadRoute = (key) => jest.requireActual(`../app/${key}`);
	return { routeContext: Object.assign(loadRoute, { keys: () => keys, resolve: (key) => key }) };
});

// Tests emit server events with `io.mock.results.at(-1).value.emit(…)`.
jest.mock('socket.io-client', () => {
	const EventEmitter = jest.requireActual('node:events');
	return {
		io: jest.fn(() => Object.assign(new EventEmitter(), { connect() {}, disconnect() {} })),
	};
});
