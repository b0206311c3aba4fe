import { isValidName } from '../../src/design/names';

test('a name has 1 to 40 code points', () => {
  expect([0, 1, 40, 41].map((length) => isValidName('👟'.repeat(length)))).toEqual([false, true, true, false]);
});
