const [pale, soft, mid, dark, bright] = ['pale', 'soft', 'mid', 'dark', 'bright'].map((tone) => (offset) => ({
  tone,
  offset,
}));

/** `cast` gives base, overlay, anchor, accent and detail a hue offset and a tone. `scenes` end the colorway's name. */
const mood = (scenes, ...cast) => ({ scenes: scenes.split(', '), cast });

/** The ways to wear the five hues. The first list is for base hues 0–19, the second for 20–39, and so on. */
export const MOODS = [
  [
    mood('Regatta, Boathouse, Slipway', pale(30), mid(180), dark(210), bright(0), bright(330)),
    mood('Canyon, Mesa, Kiln', pale(30), mid(0), dark(330), soft(180), soft(210)),
    mood('Varsity, Homecoming, Pennant', pale(180), mid(210), dark(330), bright(30), bright(0)),
  ],
  [
    mood('Lighthouse, Marina, Mainsail', pale(0), mid(180), dark(210), bright(330), bright(30)),
    mood('Library, Almanac, Atlas', pale(180), mid(0), dark(330), bright(30), soft(210)),
    mood('Outpost, Campfire, Trailhead', pale(0), mid(330), dark(180), bright(30), soft(210)),
  ],
  [
    mood('Harvest, Field Day, Hayloft', pale(0), mid(330), dark(30), soft(180), dark(210)),
    mood('Expedition, Compass, Ridge', pale(0), mid(30), dark(180), bright(330), soft(210)),
    mood('Daybreak, Veranda, Morning', pale(330), mid(180), dark(210), bright(0), pale(30)),
  ],
  [
    mood('Prairie, Savanna, Steppe', pale(330), mid(0), dark(30), soft(180), pale(210)),
    mood('Moor, Hillside, Heath', pale(180), soft(330), dark(0), soft(210), pale(30)),
    mood('Dune, Mirage, Caravan', pale(330), soft(210), dark(180), bright(0), pale(30)),
  ],
  [
    mood('Meadow, Grove, Thicket', pale(330), mid(0), dark(30), soft(180), pale(210)),
    mood('Fields, Terrace, Hedgerow', pale(180), pale(0), dark(330), soft(210), mid(30)),
    mood('Vineyard, Arbour, Trellis', pale(180), pale(0), dark(210), bright(330), mid(30)),
  ],
  [
    mood('Glasshouse, Canopy, Glade', pale(330), soft(0), dark(30), bright(210), pale(180)),
    mood('Garden, Blossom, Bouquet', pale(210), pale(330), dark(30), soft(180), soft(0)),
    mood('Orchard, Sorbet, Parlour', pale(330), pale(180), dark(210), soft(30), mid(0)),
  ],
  [
    mood('Clubhouse, Pavilion, Lawn', pale(210), pale(0), dark(30), soft(180), mid(330)),
    mood('Gelato, Tearoom, Picnic', pale(0), mid(30), dark(210), pale(180), mid(330)),
    mood('Fairway, Springtime, Rally', pale(330), soft(0), dark(30), bright(210), pale(180)),
  ],
  [
    mood('Conservatory, Courtyard, Bloom', pale(210), soft(30), dark(0), bright(180), pale(330)),
    mood('Diner, Soda, Jukebox', pale(0), mid(30), dark(210), soft(180), mid(330)),
    mood('Reef, Atoll, Tide Pool', pale(0), pale(180), dark(30), bright(210), mid(330)),
  ],
  [
    mood('Riviera, Lido, Cabana', pale(210), mid(0), dark(30), bright(180), pale(330)),
    mood('Chalet, Sleigh, Fireside', pale(30), mid(210), dark(180), soft(0), mid(330)),
    mood('Lodge, Cabin, Treeline', pale(330), mid(210), dark(0), bright(180), soft(30)),
  ],
  [
    mood('Harbour, Coast, Ferry', pale(210), mid(0), dark(30), bright(180), soft(330)),
    mood('Oasis, Adobe, Bazaar', pale(210), mid(180), dark(330), soft(0), soft(30)),
    mood('Fjord, Summit, Base Camp', pale(0), mid(210), dark(30), bright(180), mid(330)),
  ],
  [
    mood('Swell, Offshore, Spinnaker', pale(0), mid(330), dark(30), bright(180), bright(210)),
    mood('Boardwalk, Shoreline, Cove', pale(180), mid(330), dark(0), bright(210), soft(30)),
    mood('Driftwood, Jetty, Estuary', pale(330), mid(0), dark(180), bright(210), soft(30)),
  ],
  [
    mood('Moonrise, Comet, Starlight', pale(330), mid(30), dark(0), bright(180), bright(210)),
    mood('Horizon, Skyline, Tailwind', pale(180), mid(0), dark(330), bright(210), soft(30)),
    mood('River, Valley, Crossing', pale(180), soft(330), dark(210), bright(0), soft(30)),
  ],
  [
    mood('Firefly, Nightfall, Afterglow', pale(0), soft(30), dark(330), bright(180), pale(210)),
    mood('Highland, Cairn, Glen', pale(330), mid(0), dark(180), pale(210), soft(30)),
    mood('Twilight, Lantern, Evening', pale(180), mid(330), dark(0), soft(30), mid(210)),
  ],
  [
    mood('Nebula, Orbit, Eclipse', pale(0), dark(30), dark(330), bright(180), pale(210)),
    mood('Woodland, Wildflower, Dell', pale(330), soft(0), dark(180), pale(210), mid(30)),
    mood('Aurora, Reverie, Haze', pale(180), soft(0), dark(330), pale(30), mid(210)),
  ],
  [
    mood('Velvet, Encore, Matinee', pale(330), soft(0), dark(30), pale(210), mid(180)),
    mood('Botanica, Bower, Posy', pale(330), pale(180), dark(210), bright(30), mid(0)),
    mood('Dusk, Serenade, Soirée', pale(30), soft(0), dark(330), soft(210), mid(180)),
  ],
  [
    mood('Hothouse, Rockery, Pergola', pale(30), pale(180), dark(210), bright(0), mid(330)),
    mood('Bramble, Jam, Cordial', pale(330), mid(30), dark(0), soft(210), mid(180)),
    mood('Macaron, Bonbon, Parfait', pale(180), pale(30), dark(330), bright(210), soft(0)),
  ],
  [
    mood('Ballet, Valentine, Sonnet', pale(30), mid(0), dark(330), soft(210), mid(180)),
    mood('Tropic, Palms, Postcard', pale(180), pale(0), dark(210), bright(30), mid(330)),
    mood('Sundae, Carousel, Arcade', pale(210), soft(30), dark(0), soft(180), pale(330)),
  ],
  [
    mood('Sundown, Desert, Siesta', pale(30), mid(0), dark(330), soft(180), soft(210)),
    mood('Promenade, Poolside, Pier', pale(30), soft(210), dark(180), bright(0), pale(330)),
    mood('Voyage, Seaboard, Beacon', pale(30), mid(180), dark(210), bright(0), pale(330)),
  ],
];
