// Stored packing items refer to these keys, so a key must never be renamed.

const COMMON_ITEMS = {
  horse: [
    'bridle',
    'girth',
    'numnah',
    'halter',
    'grooming_kit',
    'fly_spray',
    'sweat_scraper',
    'cooler',
    'haynets',
    'feed',
    'water_buckets',
    'horse_first_aid',
  ],
  rider: [
    'helmet',
    'riding_boots',
    'breeches',
    'gloves',
    'sun_protection',
    'rain_jacket',
    'refreshments',
  ],
  papers: ['passport', 'movement_papers', 'medical_aid', 'emergency_contacts'],
  travel: [
    'horsebox_check',
    'spare_wheel',
    'fuel',
    'travel_boots',
    'spare_halter',
    'mucking_tools',
    'torch',
  ],
};

const COMPETITION_PAPERS = ['entry_confirmation', 'membership'];

const ITEMS_BY_OUTING_TYPE = {
  show_jumping: {
    horse: [
      'jumping_saddle',
      'martingale',
      'tendon_boots',
      'studs',
      'plaiting_kit',
    ],
    rider: ['show_jacket', 'show_shirt', 'jumping_whip', 'spurs'],
    papers: COMPETITION_PAPERS,
  },
  eventing: {
    horse: [
      'dressage_saddle',
      'jumping_saddle',
      'martingale',
      'tendon_boots',
      'cross_country_boots',
      'studs',
      'ice_boots',
      'plaiting_kit',
    ],
    rider: [
      'skull_cap',
      'body_protector',
      'number_bib',
      'stopwatch',
      'show_jacket',
      'show_shirt',
      'jumping_whip',
      'spurs',
    ],
    papers: [...COMPETITION_PAPERS, 'dressage_test', 'medical_armband'],
    travel: ['bedding'],
  },
  dressage: {
    horse: [
      'dressage_saddle',
      'warm_up_boots',
      'bridle_numbers',
      'plaiting_kit',
      'hoof_oil',
    ],
    rider: ['show_jacket', 'show_shirt', 'hairnet', 'schooling_whip', 'spurs'],
    papers: [...COMPETITION_PAPERS, 'dressage_test'],
  },
  endurance: {
    horse: [
      'endurance_saddle',
      'spare_numnahs',
      'electrolytes',
      'heart_rate_monitor',
      'cooling_buckets',
      'ice_boots',
      'hoof_boot',
      'night_rug',
    ],
    rider: ['number_bib', 'hydration_pack', 'headlamp', 'warm_layers'],
    papers: [...COMPETITION_PAPERS, 'logbook', 'route_map'],
    travel: ['paddock_kit', 'camping_gear'],
  },
  other: {
    horse: ['saddle', 'saddle_bags', 'hoof_boot'],
    rider: ['reflective_vest', 'power_bank'],
    papers: ['route_map', 'permit'],
  },
};

export const PACKING_CATEGORIES = Object.keys(COMMON_ITEMS);

export const TEMPLATE_KEYS = [
  ...new Set(
    [COMMON_ITEMS, ...Object.values(ITEMS_BY_OUTING_TYPE)].flatMap(items =>
      Object.values(items).flat(),
    ),
  ),
];

/** Returns `{category, templateKey}` for each item in the template of an outing `type`. */
export const listTemplateItems = type =>
  PACKING_CATEGORIES.flatMap(category =>
    [
      ...(ITEMS_BY_OUTING_TYPE[type][category] ?? []),
      ...COMMON_ITEMS[category],
    ].map(templateKey => ({ category, templateKey })),
  );
