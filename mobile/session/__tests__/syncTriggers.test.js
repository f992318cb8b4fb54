import EventEmitter from 'node:events';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { SOCKET_RETRY_DELAY_MS, subscribeToResume, subscribeToSocket } from '../syncTriggers';

describe('subscribeToResume', () => {
	it('calls the listener on reconnect and on foreground, until unsubscribed', () => {
		const listener = jest.fn();
		const unsubscribe = subscribeToResume(listener);
		onlineManager.setOnline(false);
		focusManager.setFocused(false);
		expect(listener).not.toHaveBeenCalled();

		onlineManager.setOnline(true);
		focusManager.setFocused(true);
		unsubscribe();
		onlineManager.setOnline(false);
		onlineManager.setOnline(true);
		expect(listener).toHaveBeenCalledTimes(2);
	});
});

describe('subscribeToSocket', () => {
	function createSubscription({ active }) {
		const socket = Object.assign(new EventEmitter(), { active, connect: jest.fn() });
		const requestSync = jest.fn();
		return { socket, requestSync, unsubscribe: subscribeToSocket(socket, requestSync) };
	}

	beforeEach(() => jest.useFakeTimers());

	it.each([
		['connect', true, 1, 0],
		['sync', true, 1, 0],
		['disconnect', true, 0, 0],
		['connect_error', true, 0, 0],
		['disconnect', false, 1, 1],
		['connect_error', false, 1, 1],
	])(
		'on %s with active %s makes %i syncs and %i reconnections',
		(event, active, syncCount, connectCount) => {
			const { socket, requestSync } = createSubscription({ active });
			socket.emit(event);
			jest.advanceTimersByTime(SOCKET_RETRY_DELAY_MS);
			expect(requestSync).toHaveBeenCalledTimes(syncCount);
			expect(socket.connect).toHaveBeenCalledTimes(connectCount);
		},
	);

	it('cancels a pending reconnection when unsubscribed', () => {
		const { socket, unsubscribe } = createSubscription({ active: false });
		socket.emit('disconnect');
		unsubscribe();
		socket.emit('disconnect');
		jest.advanceTimersByTime(SOCKET_RETRY_DELAY_MS);
		expect(socket.connect).not.toHaveBeenCalled();
	});
});
