import { getPressureTicks, paginatePressureDays, splitAtGaps } from '../pressureSeries';

describe('paginatePressureDays', () => {
	function listPageBounds(hasReading) {
		const days = Array.from({ length: 92 }, (_, index) => ({
			index,
			pascals: hasReading(index) ? 101_300 : null,
			isFuture: index >= 70,
		}));
		return paginatePressureDays(days).map((page) => [page[0].index, page.at(-1).index]);
	}

	it('ends with today and fills the earliest page', () => {
		expect(listPageBounds((index) => index < 70)).toEqual([
			[40, 69],
			[10, 39],
			[0, 29],
		]);
	});

	it('omits pages without a reading of their own', () => {
		expect(listPageBounds((index) => index === 15)).toEqual([[10, 39]]);
	});

	it('includes a reading that is dated tomorrow', () => {
		expect(listPageBounds((index) => index === 70)).toEqual([[41, 70]]);
	});
});

describe('getPressureTicks', () => {
	it.each([
		[[1010], [1010, 1015, 1020]],
		[
			[1010, 1020],
			[1010, 1015, 1020],
		],
		[
			[998.2, 1021],
			[995, 1010, 1025],
		],
	])('encloses %j in %j', (values, expectedTicks) => {
		expect(getPressureTicks(values)).toEqual(expectedTicks);
	});
});

describe('splitAtGaps', () => {
	it('returns the runs between missing values', () => {
		const runs = splitAtGaps([null, 0, 2, null, null, 3].map((y) => ({ y })));
		expect(runs).toEqual([[{ y: 0 }, { y: 2 }], [{ y: 3 }]]);
	});
});
