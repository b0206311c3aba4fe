import { cleanName, isValidName, searchKey, sortKey } from '../../src/design/names';

test('a name has 1 to 40 code points', () => {
  expect([0, 1, 40, 41].map((length) => isValidName('👟'.repeat(length)))).toEqual([false, true, true, false]);
});

test('a name of which nothing shows is empty, and joined emoji stay whole', () => {
  expect(['\u200b', ' \u2060\u00ad ', '\u3164', '\u2800'].map(cleanName)).toEqual(['', '', '', '']);
  expect(cleanName('❤️‍🔥')).toBe('❤️‍🔥');
});

test.each([
  ['Rider’s Blue', "rider's"],
  ["Rider's Blue", 'riders  blue '],
  ['Court high‑top', 'high top'],
  ['Straße', 'STRASSE'],
  ['Łódź', 'lodz'],
  ['Grønland', 'gronland'],
  ['KIRMIZI İnci', 'kırmızı inci'],
  ['Đà Nẵng', 'da nang'],
  ['ΚΟΣΜΟΣ', 'κόσ'],
  ['Ёлка', 'елка'],
  ['サクラ', 'さくら'],
  ['نَار ١٢', 'نار 12'],
  ['שָׁלוֹם', 'שלום'],
  ['❤️ Red', '❤ red'],
  ['ＡＩＲ', 'air'],
])('%s is found by typing %s', (name, typed) => {
  expect(searchKey(name)).toContain(searchKey(typed));
});

test('names sort as people expect', () => {
  const names = ['Ægir', '“Aurora”', 'Éclair', 'Łódź', 'Øl', 'take 2', 'take ٣', 'Take 10', 'Zebra'];
  expect(names.toReversed().sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1))).toEqual(names);
});
