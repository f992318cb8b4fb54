import * as SecureStore from 'expo-secure-store';
import { secureStorage } from '../secureStorage';

jest.mock('expo-secure-store', () => ({
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
	deleteItemAsync: jest.fn(),
	getItemAsync: jest.fn(),
	setItemAsync: jest.fn(),
}));

describe('secureStorage', () => {
	it('uses items that stay on the device and are readable while it is locked', async () => {
		SecureStore.getItemAsync.mockResolvedValueOnce('token');
		await secureStorage.setItem('session', 'token');
		expect(await secureStorage.getItem('session')).toBe('token');
		await secureStorage.deleteItem('session');

		const expectedOptions = { keychainAccessible: 1 };
		expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', expectedOptions);
		expect(SecureStore.getItemAsync).toHaveBeenCalledWith('session', expectedOptions);
		expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', expectedOptions);
	});

	it('rejects a failed read, which must not look like a missing session', async () => {
		const error = new Error('User interaction is not allowed');
		SecureStore.getItemAsync.mockRejectedValueOnce(error);
		await expect(secureStorage.getItem('session')).rejects.toBe(error);
	});
});
