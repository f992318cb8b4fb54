import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refresh-notifications';
/** Android's lower limit. The operating system chooses the actual interval. */
const MIN_INTERVAL_MINUTES = 15;

export const backgroundTask = {
	/** Sets the task's code. A headless start renders nothing, so the entry point must call this. */
	define(runTask) {
		defineTask(TASK_NAME, async () => {
			await runTask();
			return BackgroundTaskResult.Success;
		});
	},

	/** Starts or stops the periodic runs. Repeating a value has no effect. */
	setEnabled: (isEnabled) =>
		isEnabled
			? registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES })
			: unregisterTaskAsync(TASK_NAME),
};
