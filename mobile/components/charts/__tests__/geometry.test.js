import { createScale, selectLabelledPoints, toPathData } from '../geometry';

describe('createScale', () => {
	it('maps onto a reversed range', () => expect(createScale([0, 10], [100, 0])(8)).toBe(20));

	it('centers a domain without extent', () => expect(createScale([5, 5], [0, 80])(5)).toBe(40));
});

describe('toPathData', () => {
	it('moves to the first point and draws to the others', () => {
		expect(
			toPathData([
				{ x: 0, y: 1 },
				{ x: 2.25, y: 3 },
			]),
		).toBe('M0.0 1.0L2.3 3.0');
	});
});

describe('selectLabelledPoints', () => {
	it('keeps the peak when neighboring labels collide', () => {
		const [lower, peak, distant] = [
			{ x: 10, y: 30 },
			{ x: 12, y: 20 },
			{ x: 90, y: 30 },
		];
		expect(selectLabelledPoints([lower, peak, distant], 14)).toEqual([peak, distant]);
	});
});
