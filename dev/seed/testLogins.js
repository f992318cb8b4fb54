/** The seeded members. `yearCount` is the length of the generated tracking log. */
export const TEST_LOGINS = [
	{
		email: 'new@fernshade.test',
		description: 'A new member, before onboarding',
		profile: { onboardingCompleted: false },
	},
	{
		email: 'year@fernshade.test',
		description: 'A year of tracking',
		profile: {
			displayName: 'Maya',
			cycleTracking: true,
			locationEnabled: true,
			guidelinesAccepted: true,
		},
		yearCount: 1,
	},
	{
		email: 'decade@fernshade.test',
		description: 'Ten years of tracking',
		profile: {
			displayName: 'Ingrid',
			cycleTracking: true,
			locationEnabled: true,
			guidelinesAccepted: true,
		},
		yearCount: 10,
	},
	{
		email: 'moderator@fernshade.test',
		description: 'A moderator of every space',
		profile: { displayName: 'Rowan', guidelinesAccepted: true },
	},
];
