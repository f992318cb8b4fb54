import { registerRootComponent } from 'expo';
import { createAppRoot } from './createAppRoot';
import { createDeviceServices } from './device/createDeviceServices';

registerRootComponent(
	createAppRoot(createDeviceServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL })),
);
