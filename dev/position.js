/** The position that the dev entries report. The seeded pressure stations cover it. */
export const DEV_POSITION = { latitude: 47.6, longitude: -122.3 };
