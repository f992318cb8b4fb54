export const fetchProfile = (client) => client.get('/me');

export const patchProfile = (client, changes) => client.patch('/me', changes);
