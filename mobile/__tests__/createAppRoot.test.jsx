import { flattenTrackingLog } from '@fernshade/core/records';
import { toEventTime } from '@fernshade/core/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import { DeviceEventEmitter, Keyboard, KeyboardAvoidingView, Platform } from 'react-native';
import ErrorState from '@/components/ui/ErrorState';
import COLORS from '@/constants/colors.json';
import { goHome } from '@/lib/navigation';
import common from '@/locales/en/common.json';
import { routeContext } from '@/routeContext';
import { COMMUNITY_ROUTES } from '@/testing/communityRoutes';
import { installNativeStylesheet, listClassNameFaults } from '@/testing/nativeStylesheet';
import { advanceTime, openRoute, pressButton, renderApp } from '@/testing/renderApp';
import { generateTrackingLog } from '../../dev/seed/generateTrackingLog';

const NOW_MS = Date.parse('2026-03-20T12:00:00Z');
const GROUP_TIMEOUT_MS = 400_000;
const WINDOW_LAYOUT = { x: 0, y: 0, width: 390, height: 844 };
const TRACKING_LOG = generateTrackingLog({ seed: 1, now: toEventTime(NOW_MS), yearCount: 0.25 });

const { id: painPointId, attackId } = TRACKING_LOG.painPoints.at(-1);
const PARAMS_BY_PATHNAME = {
	'/attack-editor': { id: attackId },
	'/attacks/[id]': { id: attackId },
	'/compose': { spaceId: 'space' },
	'/follow-up': { id: attackId },
	'/pain-point': { id: attackId, painPointId },
	'/period-editor': { id: TRACKING_LOG.cycleEntries.at(-1).id },
	'/spaces/[id]': { id: 'space' },
	'/threads/[id]': { id: 'thread' },
};

const SIGNED_IN_OPTIONS = {
	profile: {
		cycleTracking: true,
		displayName: 'Ines',
		guidelinesAccepted: true,
		moderatorSpaceIds: ['space'],
	},
	records: flattenTrackingLog({
		...TRACKING_LOG,
		pressureReadings: TRACKING_LOG.pressureReadings.slice(-80),
	}),
	routes: COMMUNITY_ROUTES,
};
const OPTIONS_BY_GROUP = {
	'(auth)': { isSignedIn: false },
	onboarding: { profile: { onboardingCompleted: false } },
};

const ROUTE_KEYS = routeContext.keys().filter((key) => !/_layout|\+not-found/.test(key));
const getGroup = (routeKey) => routeKey.split('/')[1];

function openRouteFile(routeKey) {
	const pathname = routeKey.replace(/^\.|\/\(\w+\)|(\/index)?\.jsx$/g, '') || '/';
	if (pathname === '/quick-log') return pressButton('Log attack');
	return openRoute({ pathname, params: PARAMS_BY_PATHNAME[pathname] });
}

/** Jest computes no layout, and a chart draws only after it has a width. */
async function emitLayoutEvents() {
	const views = screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout);
	const event = { nativeEvent: { layout: WINDOW_LAYOUT }, persist() {} };
	await act(async () => views.forEach((view) => view.props.onLayout(event)));
}

function listRenderFaults(routeKey) {
	const elements = screen.UNSAFE_root.findAll(() => true).map(({ type, props }) => ({
		type,
		props,
	}));
	const isRendered = (component) => elements.some(({ type }) => type === component);
	return [
		!isRendered(routeContext(routeKey).default) && 'The route is not mounted',
		isRendered(ErrorState) && 'A query failed',
		isRendered(SearchX) && 'The record was not found',
		elements.some(({ props }) => props['aria-label'] === common.loading) && 'A query is pending',
		...new Set(elements.flatMap(listClassNameFaults)),
	].filter(Boolean);
}

installNativeStylesheet();

describe('createAppRoot', () => {
	it.each([...new Set(ROUTE_KEYS.map(getGroup))])(
		'renders every route in %s',
		async (group) => {
			// NativeWind prints its upgrade warnings with `console.log`.
			const consoleSpies = ['log', 'warn', 'error'].map((method) => jest.spyOn(console, method));
			jest.setSystemTime(NOW_MS);
			await renderApp(OPTIONS_BY_GROUP[group] ?? SIGNED_IN_OPTIONS);

			for (const routeKey of ROUTE_KEYS.filter((key) => getGroup(key) === group)) {
				await openRouteFile(routeKey);
				await emitLayoutEvents();
				const faults = [
					...listRenderFaults(routeKey),
					...consoleSpies.flatMap((spy) => spy.mock.calls),
				];
				expect({ routeKey, faults }).toEqual({ routeKey, faults: [] });
				if (['(details)', '(sheets)'].includes(group)) await act(async () => goHome());
			}
		},
		GROUP_TIMEOUT_MS,
	);

	it('shows Home for an unknown path', async () => {
		await renderApp({ path: '/unknown' });
		expect(screen.getByText('No attacks logged yet')).toBeOnTheScreen();
	});

	it('resolves palette variables and the pressed state to native styles', async () => {
		await renderApp({ profile: { theme: 'light' } });
		const button = screen.getByRole('button', { name: 'Log attack' });
		expect(button).toHaveStyle({ backgroundColor: COLORS.light.action, borderRadius: 16 });

		fireEvent.press(screen.getByRole('switch', { name: 'Migraine Mode' }));
		await advanceTime();
		expect(button).toHaveStyle({ backgroundColor: COLORS.migraine.action });
		fireEvent(button, 'pressIn');
		expect(button.props.style.opacity).toBeCloseTo(0.7);
	});

	it('keeps screens above the keyboard and closes it for a dialog', async () => {
		const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
		await renderApp({ path: '/medication-editor', profile: { theme: 'dark' } });
		await emitLayoutEvents();
		await act(async () =>
			DeviceEventEmitter.emit(
				Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' }),
				{ endCoordinates: { screenY: WINDOW_LAYOUT.height - 300 } },
			),
		);
		const safeArea = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
		expect(safeArea).toHaveStyle({ paddingBottom: 300 });

		// Closing asks only about input that cannot be saved.
		fireEvent.changeText(screen.getByLabelText('Name'), 'x'.repeat(500));
		await advanceTime();
		await pressButton('Close');
		expect(dismissKeyboard).toHaveBeenCalled();
		const backdrop = safeArea.find(
			({ type, props }) => type === 'View' && props.style?.inset === 0,
		);
		expect(backdrop).toHaveStyle({ position: 'absolute', backgroundColor: '#00000099' });
		expect(screen.getByRole('button', { name: common.discard.confirm })).toHaveStyle({
			backgroundColor: COLORS.dark.muted,
		});
	});
});
