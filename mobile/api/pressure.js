export const fetchPressure = (client, { latitude, longitude, since }) =>
	client.get('/pressure', { params: { lat: latitude, lon: longitude, since } });
