import { expect, test } from 'vitest';
import { listRepeatedNames, parseNameList } from './members';

test.each([
  ['Ada\r\n\r\n Ben  de\tWit \n', ['Ada', 'Ben de Wit']],
  ['1. Ada\n2) Ben\n- Cem\n• Dana', ['Ada', 'Ben', 'Cem', 'Dana']],
  ['Ada, Ben; Cem\n', ['Ada', 'Ben', 'Cem']],
  ['Visser, Daan\nBrandt, Sam', ['Visser, Daan', 'Brandt, Sam']],
  [' \n ', []],
])('parseNameList reads %j', (text, expected) => {
  expect(parseNameList(text)).toEqual(expected);
});

test('listRepeatedNames finds a name that the team has, ignoring case and accents', () => {
  expect(listRepeatedNames(['emil', 'Ben'], ['Émil'])).toEqual(['emil']);
});

test('listRepeatedNames finds a name that occurs twice in the new list', () => {
  expect(listRepeatedNames(['Sam', 'Ben', 'Sam'], [])).toEqual(['Sam']);
});
