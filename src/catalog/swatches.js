const named = (entries) => Object.entries(entries).map(([name, hex]) => ({ name, hex }));

export const NEUTRALS = named({ White: '#FFFFFF', Sail: '#F3EBD8', Grey: '#9A9DA1', Black: '#1A1A1C', Gum: '#B07A45' });

export const MORE_NEUTRALS = named({ Stone: '#C9BFA6', Charcoal: '#45484D', Mocha: '#5E4334' });

export const STAPLES = named({
  Red: '#C8202F',
  Orange: '#F2702B',
  Gold: '#F2B632',
  Pine: '#24603F',
  Royal: '#1F4FB8',
  Navy: '#1C2745',
  Sky: '#8DBBE3',
  Teal: '#158C8C',
  Mint: '#A9DFC4',
  Lime: '#C5E635',
  Olive: '#6B6F3C',
  Purple: '#5E3A96',
  Lilac: '#BCA8DE',
  Pink: '#F2A7BB',
  Burgundy: '#741C2D',
});
