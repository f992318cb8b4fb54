import seedrandom from 'seedrandom';

/**
 * Creates a deterministic random source. Equal `seedParts` give equal sequences.
 *
 * @param {...(string | number)} seedParts
 * @returns {{ getFloat: Function, getInteger: Function, getBoolean: Function, pickItem: Function,
 *   pickKeys: Function }}
 */
export function createRandom(...seedParts) {
	const getFloat = seedrandom.alea(seedParts.join('/'));
	const getInteger = (minimum, maximum) =>
		minimum + Math.floor(getFloat() * (maximum - minimum + 1));
	const getBoolean = (probability) => getFloat() < probability;

	return {
		getFloat,
		getInteger,
		getBoolean,
		pickItem: (items) => items[getInteger(0, items.length - 1)],
		pickKeys: (probabilities) =>
			Object.keys(probabilities).filter((key) => getBoolean(probabilities[key])),
	};
}
