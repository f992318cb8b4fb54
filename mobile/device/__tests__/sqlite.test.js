import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { sqlite } from '../sqlite';

jest.mock('expo-sqlite', () => ({ deleteDatabaseAsync: jest.fn(), openDatabaseAsync: jest.fn() }));

const ROWS = [
	['first', 1],
	['second', null],
];

async function openMockConnection() {
	const statement = {
		executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => ROWS })),
		finalizeAsync: jest.fn(async () => {}),
	};
	const database = {
		prepareAsync: jest.fn(async () => statement),
		execAsync: jest.fn(),
		closeAsync: jest.fn(),
	};
	openDatabaseAsync.mockResolvedValueOnce(database);
	return { connection: await sqlite.openConnection('member.db'), database, statement };
}

describe('openConnection', () => {
	it('opens an unshared connection that runs scripts and closes', async () => {
		const { connection, database } = await openMockConnection();
		await connection.executeScript('begin; commit');
		await connection.close();

		expect(openDatabaseAsync).toHaveBeenLastCalledWith('member.db', { useNewConnection: true });
		expect(database.execAsync).toHaveBeenCalledWith('begin; commit');
		expect(database.closeAsync).toHaveBeenCalledTimes(1);
	});

	it('returns rows as arrays and finalizes the statement', async () => {
		const { connection, database, statement } = await openMockConnection();
		expect(await connection.execute('select ?, ?', ['first', 1])).toEqual(ROWS);

		expect(database.prepareAsync).toHaveBeenCalledWith('select ?, ?');
		expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(['first', 1]);
		expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
	});

	it('rejects with the error of the statement, not that of finalizing it', async () => {
		const { connection, statement } = await openMockConnection();
		const constraintError = new Error('UNIQUE constraint failed');
		statement.executeForRawResultAsync.mockRejectedValueOnce(constraintError);
		statement.finalizeAsync.mockRejectedValueOnce(new Error('finalizeAsync was rejected'));

		await expect(connection.execute('insert', [])).rejects.toBe(constraintError);
		expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
	});
});

describe('deleteDatabase', () => {
	it('deletes the file from the directory in which it was opened', async () => {
		await sqlite.deleteDatabase('member.db');
		expect(deleteDatabaseAsync.mock.calls).toEqual([['member.db']]);
	});
});
