const dye = ([name, s, l]) => ({ name, s, l });

const band = (from, pale, mid, dark, bright) => ({
  from,
  pale: dye(pale),
  soft: dye([pale[0], 42, 73]),
  mid: dye(mid),
  dark: dye(dark),
  bright: dye(bright),
});

/**
 * The colour wheel in bands, each running from its first hue to the next band's, with the [name, saturation, lightness]
 * of its pale, mid, dark and bright tones. Equal numbers don't look equal: a green or a magenta that is as saturated
 * as a good orange looks like plastic, and a mid green must be far darker than a mid blue. Soft is a deeper pale.
 */
const DYE_BANDS = [
  band(0, ['Blush', 44, 79], ['Brick', 46, 45], ['Oxblood', 46, 26], ['Coral', 72, 57]),
  band(10, ['Shell', 46, 79], ['Terracotta', 48, 48], ['Mahogany', 44, 26], ['Ember', 78, 56]),
  band(20, ['Peach', 46, 79], ['Cognac', 46, 46], ['Cocoa', 42, 26], ['Tangerine', 82, 56]),
  band(30, ['Sand', 42, 78], ['Camel', 43, 54], ['Walnut', 42, 26], ['Amber', 80, 57]),
  band(40, ['Oat', 42, 78], ['Ochre', 52, 54], ['Bronze', 42, 26], ['Saffron', 78, 56]),
  band(50, ['Butter', 48, 79], ['Straw', 44, 62], ['Khaki', 42, 26], ['Lemon', 76, 62]),
  band(60, ['Pear', 42, 79], ['Olive', 42, 33], ['Olive', 42, 26], ['Citron', 66, 63]),
  band(72, ['Pistachio', 42, 79], ['Moss', 42, 34], ['Loden', 42, 26], ['Lime', 58, 62]),
  band(86, ['Matcha', 42, 79], ['Fern', 42, 34], ['Cypress', 42, 26], ['Sprout', 48, 68]),
  band(104, ['Honeydew', 42, 79], ['Clover', 42, 33], ['Forest', 42, 26], ['Gooseberry', 44, 72]),
  band(126, ['Celadon', 42, 79], ['Ivy', 42, 34], ['Fir', 42, 26], ['Spearmint', 44, 70]),
  band(144, ['Mint', 42, 79], ['Jade', 42, 38], ['Pine', 42, 26], ['Spearmint', 46, 62]),
  band(162, ['Seafoam', 42, 79], ['Verdigris', 42, 40], ['Spruce', 43, 26], ['Lagoon', 48, 52]),
  band(178, ['Glacier', 42, 79], ['Teal', 42, 40], ['Petrol', 48, 26], ['Turquoise', 54, 52]),
  band(192, ['Ice', 42, 79], ['Steel', 42, 48], ['Marine', 50, 26], ['Cerulean', 62, 56]),
  band(206, ['Powder', 44, 79], ['Denim', 42, 53], ['Navy', 48, 26], ['Azure', 66, 60]),
  band(220, ['Mist', 42, 79], ['Cornflower', 42, 58], ['Midnight', 44, 26], ['Cobalt', 60, 54]),
  band(234, ['Periwinkle', 42, 79], ['Bluebell', 42, 65], ['Indigo', 42, 26], ['Sapphire', 50, 60]),
  band(250, ['Lavender', 42, 79], ['Iris', 42, 65], ['Damson', 42, 26], ['Violet', 48, 62]),
  band(268, ['Lilac', 42, 79], ['Wisteria', 42, 67], ['Sloe', 42, 26], ['Amethyst', 44, 62]),
  band(288, ['Thistle', 42, 79], ['Grape', 42, 34], ['Aubergine', 42, 26], ['Orchid', 44, 72]),
  band(310, ['Peony', 42, 79], ['Loganberry', 42, 38], ['Plum', 42, 26], ['Fuchsia', 54, 68]),
  band(328, ['Petal', 42, 79], ['Berry', 42, 42], ['Merlot', 44, 26], ['Flamingo', 64, 66]),
  band(344, ['Rose', 44, 79], ['Rhubarb', 42, 60], ['Burgundy', 48, 26], ['Cherry', 66, 54]),
];

/** `{ name, s, l }` for a hue from 0 to 359. */
export const findDye = (hue, tone) => DYE_BANDS.filter(({ from }) => from <= hue).pop()[tone];
