import { readConfig } from '../config.js';
import { rotateServerSecret } from './keyring.js';

export const rotateSecretCommand = {
	name: 'rotate-secret',
	description: 'Replace SERVER_SECRET with NEW_SERVER_SECRET; both are read from the environment',
	async run({ database, environment }) {
		const config = readConfig(environment, ['serverSecret', 'newServerSecret']);
		await rotateServerSecret(database, {
			currentSecret: config.serverSecret,
			newSecret: config.newServerSecret,
		});
		return 'Secret rotated. Set SERVER_SECRET to the new value before the next start.';
	},
};
