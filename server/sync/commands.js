import { randomUUID } from 'node:crypto';
import { syncEpochs } from './tables.js';

export const rotateSyncEpochCommand = {
	name: 'rotate-sync-epoch',
	description: 'After restoring a backup, make every device upload its records again',
	async run({ database }) {
		await database.update(syncEpochs).set({ epoch: randomUUID() });
		return 'Sync epoch rotated. Each device uploads its records at its next sync.';
	},
};
