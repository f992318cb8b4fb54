import { Stack } from 'expo-router';
import { useTheme } from '@/context/ThemeContext';

/** A stack whose screens draw their own header, and which does not animate when motion is reduced. */
export default function StackLayout({ animation = 'default', children }) {
	const { isMotionReduced } = useTheme();
	const getScreenOptions = ({ route }) => {
		const routeAnimation = route.name === '(sheets)' ? 'slide_from_bottom' : animation;
		return {
			headerShown: false,
			animation: isMotionReduced ? 'none' : routeAnimation,
			animationDuration: 200,
			// From iOS 26 a swipe anywhere goes back, which would compete with dragging a slider.
			fullScreenGestureEnabled: false,
		};
	};
	return <Stack screenOptions={getScreenOptions}>{children}</Stack>;
}
