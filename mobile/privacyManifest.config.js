/** What the server receives. Keep it in step with `core/legal/privacyPolicy.js`. */
const COLLECTED_DATA_TYPES = [
	'CoarseLocation',
	'DeviceID',
	'EmailAddress',
	'Health',
	'Name',
	'OtherUserContent',
	'UserID',
];

/** Apple's reason codes for the APIs that React Native and the Expo modules call. */
const REASONS_BY_API_CATEGORY = {
	DiskSpace: ['E174.1'],
	FileTimestamp: ['3B52.1', 'C617.1'],
	SystemBootTime: ['35F9.1'],
	UserDefaults: ['CA92.1'],
};

module.exports = {
	NSPrivacyTracking: false,
	NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
		NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
		NSPrivacyCollectedDataTypeLinked: true,
		NSPrivacyCollectedDataTypeTracking: false,
		NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
	})),
	NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
		NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
		NSPrivacyAccessedAPITypeReasons: reasons,
	})),
};
