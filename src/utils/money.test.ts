import vectors from '../../server/testdata/amounts.json';
import {formatNaira, parseNaira} from './money';

test.each(Object.entries(vectors.valid))('parses "%s" as %d kobo', (input, kobo) => {
  expect(parseNaira(input)).toEqual({kobo});
});

test.each(vectors.ambiguous)('reports "%s" as ambiguous', input => {
  expect(parseNaira(input)).toEqual({error: 'ambiguous'});
});

test.each(vectors.invalid)('reports "%s" as invalid', input => {
  expect(parseNaira(input)).toEqual({error: 'invalid'});
});

test.each(Object.entries(vectors.formatted))('formats %s kobo as %s', (kobo, expected) => {
  expect(formatNaira(Number(kobo))).toBe(expected);
});
