/** Those that most colorways use come first, where they show with no scrolling. */
export const SWATCHES = Object.entries({
  White: '#FFFFFF',
  Black: '#1A1A1C',
  Red: '#C8202F',
  Gold: '#F2B632',
  Pine: '#24603F',
  Royal: '#1F4FB8',
  Sail: '#F3EBD8',
  Orange: '#F2702B',
  Navy: '#1C2745',
  Grey: '#9A9DA1',
  Gum: '#B07A45',
  Sky: '#8DBBE3',
  Teal: '#158C8C',
  Mint: '#A9DFC4',
  Lime: '#C5E635',
  Olive: '#6B6F3C',
  Purple: '#5E3A96',
  Lilac: '#BCA8DE',
  Pink: '#F2A7BB',
  Burgundy: '#741C2D',
  Mocha: '#5E4334',
  Stone: '#C9BFA6',
  Charcoal: '#45484D',
}).map(([name, hex]) => ({ name, hex }));

export const FIRST_COLOR = SWATCHES.find(({ name }) => name === 'Red').hex;
