const dye = (name, s, l, appeal) => ({ name, s, l, appeal });

const band = (from, pale, mid, dark, bright) => ({
  from,
  pale: dye(...pale),
  mid: dye(...mid),
  dark: dye(...dark),
  bright: dye(...bright),
});

/**
 * The colour wheel in bands, each running from its first hue to the next band's. A band has four dyes (pale, mid, dark
 * and bright), each as [name, saturation, lightness, appeal]. Appeal, 0–9, is how good that dye looks on a shoe.
 */
export const DYE_BANDS = [
  band(0, ['Blush', 44, 79, 7], ['Brick', 46, 44, 6], ['Oxblood', 50, 26, 8], ['Scarlet', 74, 52, 8]),
  band(10, ['Shell', 48, 79, 7], ['Terracotta', 50, 48, 8], ['Mahogany', 46, 26, 7], ['Ember', 80, 56, 9]),
  band(20, ['Peach', 50, 79, 8], ['Cognac', 50, 45, 8], ['Cocoa', 42, 26, 8], ['Tangerine', 82, 56, 9]),
  band(30, ['Sand', 42, 79, 9], ['Camel', 44, 54, 8], ['Walnut', 42, 26, 6], ['Amber', 82, 57, 9]),
  band(40, ['Oat', 44, 79, 9], ['Ochre', 54, 52, 7], ['Bronze', 42, 26, 4], ['Saffron', 80, 56, 9]),
  band(50, ['Butter', 52, 79, 7], ['Straw', 44, 62, 4], ['Khaki', 42, 26, 5], ['Lemon', 78, 62, 8]),
  band(60, ['Pear', 42, 79, 5], ['Olive', 42, 35, 4], ['Olive', 42, 26, 7], ['Citron', 70, 62, 7]),
  band(72, ['Pistachio', 42, 79, 5], ['Moss', 42, 36, 5], ['Loden', 42, 26, 7], ['Lime', 62, 60, 7]),
  band(86, ['Matcha', 42, 79, 5], ['Fern', 42, 36, 3], ['Cypress', 42, 26, 6], ['Sprout', 52, 66, 5]),
  band(104, ['Honeydew', 42, 79, 4], ['Clover', 42, 34, 2], ['Forest', 42, 26, 5], ['Apple', 46, 72, 4]),
  band(126, ['Celadon', 42, 79, 5], ['Ivy', 42, 35, 3], ['Fir', 42, 26, 7], ['Spearmint', 46, 70, 4]),
  band(144, ['Mint', 42, 79, 6], ['Jade', 42, 38, 6], ['Pine', 44, 26, 9], ['Emerald', 54, 46, 5]),
  band(162, ['Seafoam', 42, 79, 7], ['Verdigris', 42, 40, 7], ['Spruce', 46, 26, 9], ['Lagoon', 60, 45, 7]),
  band(178, ['Glacier', 42, 79, 7], ['Teal', 44, 39, 7], ['Petrol', 52, 26, 8], ['Turquoise', 64, 47, 7]),
  band(192, ['Ice', 44, 79, 8], ['Harbour', 42, 46, 8], ['Marine', 54, 26, 9], ['Cerulean', 72, 52, 7]),
  band(206, ['Powder', 46, 79, 9], ['Denim', 42, 52, 9], ['Navy', 50, 26, 9], ['Azure', 76, 56, 7]),
  band(220, ['Mist', 44, 79, 8], ['Cornflower', 42, 58, 7], ['Midnight', 46, 26, 9], ['Cobalt', 70, 54, 7]),
  band(234, ['Periwinkle', 44, 79, 7], ['Bluebell', 42, 64, 5], ['Indigo', 42, 26, 8], ['Sapphire', 58, 58, 5]),
  band(250, ['Lavender', 42, 79, 7], ['Iris', 42, 64, 5], ['Damson', 42, 26, 7], ['Violet', 54, 60, 5]),
  band(268, ['Lilac', 42, 79, 6], ['Wisteria', 42, 67, 3], ['Blackberry', 42, 26, 6], ['Amethyst', 48, 56, 4]),
  band(288, ['Thistle', 42, 79, 3], ['Grape', 42, 35, 2], ['Aubergine', 42, 26, 5], ['Orchid', 48, 72, 4]),
  band(310, ['Peony', 42, 79, 5], ['Mulberry', 42, 38, 3], ['Plum', 42, 26, 7], ['Fuchsia', 60, 64, 5]),
  band(328, ['Petal', 44, 79, 7], ['Berry', 42, 41, 5], ['Merlot', 46, 26, 8], ['Flamingo', 70, 64, 7]),
  band(344, ['Rose', 46, 79, 8], ['Rhubarb', 42, 60, 6], ['Burgundy', 52, 26, 9], ['Cherry', 70, 52, 8]),
];
