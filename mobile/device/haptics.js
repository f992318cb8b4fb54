import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export const haptics = {
	playConfirmation: () => impactAsync(ImpactFeedbackStyle.Soft),
};
