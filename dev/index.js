// The dev entry point: the production app with stand-ins handed in.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createAppRoot } from '@/createAppRoot';

// Each branch imports modules that exist only on its platform.
const services =
	Platform.OS === 'web'
		? require('./browser/createBrowserServices').createBrowserServices()
		: require('./phone/createPhoneServices').createPhoneServices();

registerRootComponent(createAppRoot(services));

if (Platform.OS === 'web') require('./browser/LoginPanel').mountLoginPanel(services);
