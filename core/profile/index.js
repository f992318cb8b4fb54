export const MIN_TEXT_SCALE = 1;
export const MAX_TEXT_SCALE = 2;

/** The profile fields that a member can change, with their values on a new account. */
export const DEFAULT_PROFILE = {
	displayName: null,
	onboardingCompleted: false,
	guidelinesAccepted: false,
	theme: 'dark',
	migraineMode: false,
	textScale: MIN_TEXT_SCALE,
	reducedMotion: false,
	handedness: 'right',
	cycleTracking: false,
	replyNotify: true,
	locationEnabled: false,
	locationLat: null,
	locationLon: null,
};
