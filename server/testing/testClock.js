/**
 * Creates a clock that moves only when told to.
 *
 * @param {string | number} [initialTime]
 * @returns {{ now: () => number, setTime: (time: string | number) => void, advanceTime: (durationMs: number) => void }}
 */
export function createTestClock(initialTime = '2026-03-15T12:00:00Z') {
	let timeMs = new Date(initialTime).getTime();
	return {
		now: () => timeMs,
		setTime(time) {
			timeMs = new Date(time).getTime();
		},
		advanceTime(durationMs) {
			timeMs += durationMs;
		},
	};
}
