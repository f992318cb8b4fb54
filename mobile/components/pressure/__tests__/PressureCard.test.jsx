import { screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { pressButton, pressControl, renderApp } from '@/testing/renderApp';

describe('PressureCard', () => {
	it('asks for permission only at the switch, explains a denial, and sends a rounded position', async () => {
		const [earlierReading, latestReading] = [
			{ observedAt: new Date(Date.now() - 3_600_000).toISOString(), pascals: 101_850 },
			{ observedAt: new Date().toISOString(), pascals: 101_320 },
		];
		const getPressure = jest.fn(() => ({
			body: {
				stationId: 'A',
				...latestReading,
				change24hPascals: -499,
				readings: [earlierReading, latestReading],
			},
		}));
		Location.getCurrentPositionAsync.mockResolvedValue({
			coords: { latitude: 52.5163, longitude: -13.3777 },
		});
		await renderApp({ routes: { 'GET /pressure': getPressure } });
		await pressButton(/Pressure unavailable for your area/);
		expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

		await pressControl('switch', /Location/);
		expect(screen.getByRole('switch')).not.toBeChecked();
		await pressButton('Open phone settings');
		expect(Linking.openSettings).toHaveBeenCalled();

		Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
		Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
		await pressControl('switch', /Location/);
		await pressButton('Done');
		expect(getPressure.mock.calls.map(([, params]) => params)).toMatchObject([
			{ lat: 52.5, lon: -13.4 },
		]);
		for (const text of ['1013', 'Down 5.3 hPa from its 24-hour high', 'Down 4.9 hPa in 24 hours'])
			expect(screen.getByText(text)).toBeOnTheScreen();
	});
});
