const SHARED_EXPENSES = [
  {
    day: '01',
    category: 'rent',
    description: 'Property rent',
    rand: 28000,
    isFixed: true,
  },
  {
    day: '02',
    category: 'insurance',
    description: 'Liability cover',
    rand: 2350,
    isFixed: true,
  },
  {
    day: '03',
    category: 'feed',
    description: 'Meal and balancer',
    rand: 21000,
  },
  { day: '06', category: 'bedding', description: 'Pine shavings', rand: 9800 },
  {
    day: '07',
    category: 'utilities',
    description: 'Electricity and water',
    rand: 6900,
  },
  { day: '11', category: 'transport', description: 'Diesel', rand: 2800 },
  {
    day: '14',
    category: 'maintenance',
    description: 'Fencing and repairs',
    rand: 4200,
  },
  { day: '17', category: 'feed', description: 'Teff and lucerne', rand: 24000 },
  {
    day: '25',
    category: 'wages',
    description: 'Grooms’ wages',
    rand: 46000,
    isFixed: true,
  },
];

// `costRand` is what the yard paid a supplier for the extra.
const EXTRAS = [
  {
    day: '02',
    kind: 'farrier',
    description: 'Full set',
    rand: 1150,
    costRand: 1000,
  },
  {
    day: '02',
    kind: 'farrier',
    description: 'Fronts',
    rand: 780,
    costRand: 680,
  },
  { day: '02', kind: 'farrier', description: 'Trim', rand: 380, costRand: 330 },
  { day: '05', kind: 'clipping', description: 'Hunter clip', rand: 550 },
  { day: '07', kind: 'schooling', rand: 300, quantity: 4 },
  {
    day: '12',
    kind: 'transport',
    description: 'To the show and back',
    rand: 950,
  },
  {
    day: '18',
    kind: 'vet',
    description: 'Lameness check',
    rand: 1285.5,
    costRand: 1285.5,
  },
  { day: '21', kind: 'feed', description: 'Joint supplement', rand: 649.9 },
];

const toCents = rand => Math.round(rand * 100);

/** A month's extras and expenses for a yard of about 40 horses. */
export const buildMonthEntries = ({ month, contracts, random }) => {
  const extras = [];
  const expenses = SHARED_EXPENSES.map(({ day, rand, isFixed, ...values }) => ({
    ...values,
    date: `${month}-${day}`,
    amountCents: toCents(
      isFixed ? rand : rand * random.sampleBetween(0.8, 1.2),
    ),
  }));

  for (const { day, rand, costRand, ...values } of EXTRAS) {
    const contractIndex = Math.floor(random.sampleBetween(0, contracts.length));
    const entry = {
      contractId: contracts[contractIndex].id,
      date: `${month}-${day}`,
      description: values.description,
    };
    extras.push({ quantity: 1, ...values, ...entry, unitCents: toCents(rand) });
    if (costRand) {
      expenses.push({
        ...entry,
        category: values.kind,
        amountCents: toCents(costRand),
      });
    }
  }
  return { extras, expenses };
};
