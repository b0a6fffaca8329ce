/** Suggestions only: a class name is free text. */
export const CLASS_SUGGESTIONS = {
  dressage: [
    'Preliminary',
    'Novice',
    'Elementary',
    'Elementary Medium',
    'Medium',
    'Advanced',
    'Prix St Georges',
    'Grand Prix',
  ],
  show_jumping: [
    '60 cm',
    '70 cm',
    '80 cm',
    '90 cm',
    '1.00 m',
    '1.10 m',
    '1.20 m',
    '1.30 m',
    '1.40 m',
  ],
  eventing: ['60 cm', '70 cm', '80 cm', '90 cm', '1.00 m', 'CCN1*', 'CCN2*'],
  endurance: ['30 km', '40 km', '60 km', '80 km', '100 km', '120 km', '160 km'],
  other: [
    'Equitation',
    'Show hack',
    'Show hunter',
    'Working hunter',
    'Working riding',
    'In hand',
  ],
};
