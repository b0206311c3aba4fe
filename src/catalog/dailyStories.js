const [pale, soft, mid, dark, bright] = ['pale', 'soft', 'mid', 'dark', 'bright'].map((tone) => (offset) => ({
  tone,
  offset,
}));

/** `cast` gives base, overlay, anchor, accent and detail a hue offset and a tone. `scenes` end the colorway's name. */
const story = (scenes, ...cast) => ({ scenes: scenes.split(', '), cast });

/** The ways to wear the five hues. The first list is for base hues 0–19, the second for 20–39, and so on. */
export const STORIES = [
  [
    story('Regatta, Boathouse, Slipway', pale(30), mid(180), dark(210), bright(0), bright(330)),
    story('Canyon, Mesa, Kiln', pale(30), mid(0), dark(330), soft(180), soft(210)),
    story('Varsity, Homecoming, Pennant', pale(180), mid(210), dark(330), bright(30), bright(0)),
  ],
  [
    story('Lighthouse, Marina, Mainsail', pale(0), mid(180), dark(210), bright(330), bright(30)),
    story('Library, Almanac, Atlas', pale(180), mid(0), dark(330), bright(30), soft(210)),
    story('Outpost, Campfire, Trailhead', pale(0), mid(330), dark(180), bright(30), soft(210)),
  ],
  [
    story('Harvest, Field Day, Hayloft', pale(0), mid(330), dark(30), soft(180), dark(210)),
    story('Expedition, Compass, Ridge', pale(0), mid(30), dark(180), bright(330), soft(210)),
    story('Daybreak, Veranda, Morning', pale(330), mid(180), dark(210), bright(0), pale(30)),
  ],
  [
    story('Prairie, Savanna, Steppe', pale(330), mid(0), dark(30), soft(180), pale(210)),
    story('Moor, Hillside, Heath', pale(180), soft(330), dark(0), soft(210), pale(30)),
    story('Dune, Mirage, Caravan', pale(330), soft(210), dark(180), bright(0), pale(30)),
  ],
  [
    story('Meadow, Grove, Thicket', pale(330), mid(0), dark(30), soft(180), pale(210)),
    story('Fields, Terrace, Hedgerow', pale(180), pale(0), dark(330), soft(210), mid(30)),
    story('Vineyard, Arbour, Trellis', pale(180), pale(0), dark(210), bright(330), mid(30)),
  ],
  [
    story('Glasshouse, Canopy, Glade', pale(330), soft(0), dark(30), bright(210), pale(180)),
    story('Garden, Blossom, Bouquet', pale(210), pale(330), dark(30), soft(180), soft(0)),
    story('Orchard, Sorbet, Parlour', pale(330), pale(180), dark(210), soft(30), mid(0)),
  ],
  [
    story('Clubhouse, Pavilion, Lawn', pale(210), pale(0), dark(30), soft(180), mid(330)),
    story('Gelato, Tearoom, Picnic', pale(0), mid(30), dark(210), pale(180), mid(330)),
    story('Fairway, Springtime, Rally', pale(330), soft(0), dark(30), bright(210), pale(180)),
  ],
  [
    story('Conservatory, Courtyard, Bloom', pale(210), soft(30), dark(0), bright(180), pale(330)),
    story('Diner, Soda, Jukebox', pale(0), mid(30), dark(210), soft(180), mid(330)),
    story('Reef, Atoll, Tide Pool', pale(0), pale(180), dark(30), bright(210), mid(330)),
  ],
  [
    story('Riviera, Lido, Cabana', pale(210), mid(0), dark(30), bright(180), pale(330)),
    story('Chalet, Sleigh, Fireside', pale(30), mid(210), dark(180), soft(0), mid(330)),
    story('Lodge, Cabin, Treeline', pale(330), mid(210), dark(0), bright(180), soft(30)),
  ],
  [
    story('Harbour, Coast, Ferry', pale(210), mid(0), dark(30), bright(180), soft(330)),
    story('Oasis, Adobe, Bazaar', pale(210), mid(180), dark(330), soft(0), soft(30)),
    story('Fjord, Summit, Base Camp', pale(0), mid(210), dark(30), bright(180), mid(330)),
  ],
  [
    story('Swell, Offshore, Spinnaker', pale(0), mid(330), dark(30), bright(180), bright(210)),
    story('Boardwalk, Shoreline, Cove', pale(180), mid(330), dark(0), bright(210), soft(30)),
    story('Driftwood, Jetty, Estuary', pale(330), mid(0), dark(180), bright(210), soft(30)),
  ],
  [
    story('Moonrise, Comet, Starlight', pale(330), mid(30), dark(0), bright(180), bright(210)),
    story('Horizon, Skyline, Tailwind', pale(180), mid(0), dark(330), bright(210), soft(30)),
    story('River, Valley, Crossing', pale(180), soft(330), dark(210), bright(0), soft(30)),
  ],
  [
    story('Firefly, Nightfall, Afterglow', pale(0), soft(30), dark(330), bright(180), pale(210)),
    story('Highland, Cairn, Glen', pale(330), mid(0), dark(180), pale(210), soft(30)),
    story('Twilight, Lantern, Evening', pale(180), mid(330), dark(0), soft(30), mid(210)),
  ],
  [
    story('Nebula, Orbit, Eclipse', pale(0), dark(30), dark(330), bright(180), pale(210)),
    story('Woodland, Wildflower, Dell', pale(330), soft(0), dark(180), pale(210), mid(30)),
    story('Aurora, Reverie, Haze', pale(180), soft(0), dark(330), pale(30), mid(210)),
  ],
  [
    story('Velvet, Encore, Matinee', pale(330), soft(0), dark(30), pale(210), mid(180)),
    story('Botanica, Bower, Posy', pale(330), pale(180), dark(210), bright(30), mid(0)),
    story('Dusk, Serenade, Soirée', pale(30), soft(0), dark(330), soft(210), mid(180)),
  ],
  [
    story('Hothouse, Rockery, Pergola', pale(30), pale(180), dark(210), bright(0), mid(330)),
    story('Bramble, Jam, Cordial', pale(330), mid(30), dark(0), soft(210), mid(180)),
    story('Macaron, Bonbon, Parfait', pale(180), pale(30), dark(330), bright(210), soft(0)),
  ],
  [
    story('Ballet, Valentine, Sonnet', pale(30), mid(0), dark(330), soft(210), mid(180)),
    story('Tropic, Palms, Postcard', pale(180), pale(0), dark(210), bright(30), mid(330)),
    story('Sundae, Carousel, Arcade', pale(210), soft(30), dark(0), soft(180), pale(330)),
  ],
  [
    story('Sundown, Desert, Siesta', pale(30), mid(0), dark(330), soft(180), soft(210)),
    story('Promenade, Poolside, Pier', pale(30), soft(210), dark(180), bright(0), pale(330)),
    story('Voyage, Seaboard, Beacon', pale(30), mid(180), dark(210), bright(0), pale(330)),
  ],
];
