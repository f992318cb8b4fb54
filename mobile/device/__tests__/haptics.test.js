import { impactAsync } from 'expo-haptics';
import { haptics } from '../haptics';

jest.mock('expo-haptics', () => ({
	...jest.requireActual('expo-haptics'),
	impactAsync: jest.fn(),
}));

describe('playConfirmation', () => {
	it('plays one soft impact', async () => {
		await haptics.playConfirmation();
		expect(impactAsync.mock.calls).toEqual([['soft']]);
	});
});
