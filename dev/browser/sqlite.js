import { sqlite as deviceSqlite } from '@/device/sqlite';

const LOCK_NAME = 'fernshade-sqlite';

let lockAcquisition;

/** Holds a lock until the tab closes: only one tab at a time can open the origin's SQLite files. */
function acquireLock() {
	return new Promise((resolve) => {
		const notice = document.createElement('p');
		function holdLock() {
			notice.remove();
			resolve();
			return new Promise(() => {});
		}
		navigator.locks.request(LOCK_NAME, { ifAvailable: true }, (lock) => {
			if (lock) return holdLock();
			notice.textContent =
				'The preview is open in another tab. Close it, or use a private window as a second device.';
			notice.style.cssText =
				'position:fixed;inset:0;padding:40vh 24px;text-align:center;color:#b2b4a8;background:#0b0c0b';
			document.body.append(notice);
			return navigator.locks.request(LOCK_NAME, holdLock);
		});
	});
}

const withLock = (operation) => async (fileName) => {
	await (lockAcquisition ??= acquireLock());
	return operation(fileName);
};

export const sqlite = {
	openConnection: withLock(deviceSqlite.openConnection),
	deleteDatabase: withLock(deviceSqlite.deleteDatabase),
};
