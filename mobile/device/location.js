import { HOUR_MS } from '@fernshade/core/time';
import {
	Accuracy,
	getCurrentPositionAsync,
	getForegroundPermissionsAsync,
	getLastKnownPositionAsync,
	requestForegroundPermissionsAsync,
} from 'expo-location';
import { Linking } from 'react-native';

const roundCoordinate = (degrees) => Math.round(degrees * 10) / 10;

export const location = {
	hasPermission: async () => (await getForegroundPermissionsAsync()).granted,
	requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
	openSettings: () => Linking.openSettings(),

	/** Resolves to the position rounded to 0.1°, and rejects without a fix. It shows no dialog. */
	async getPosition() {
		const { coords } =
			(await getLastKnownPositionAsync({ maxAge: HOUR_MS })) ??
			(await getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog: false }));
		return {
			latitude: roundCoordinate(coords.latitude),
			longitude: roundCoordinate(coords.longitude),
		};
	},
};
