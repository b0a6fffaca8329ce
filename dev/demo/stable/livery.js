import { createRequire } from 'node:module';
import {
  addDaysToDate,
  addMonthsToDate,
  getMonthStart,
} from '@hoofspoor/shared/dates.js';
import { sort } from 'd3-array';

const { templates } = createRequire(import.meta.url)(
  '../../../app/src/i18n/en/livery.json',
);

const MONTHLY_FEE_CENTS = {
  full: 6800_00,
  part: 5200_00,
  grass: 2600_00,
  diy: 1900_00,
};
const TYPE_CYCLE = [
  'full',
  'full',
  'part',
  'full',
  'grass',
  'part',
  'full',
  'diy',
];

// With the Free account's two horses, these make 40.
const HORSE_NAMES_BY_CLIENT = {
  'Zoë le Roux': ['Môreson', 'Sneeuwitjie'],
  'Thandiwe Khumalo': ['Langa'],
  'André Coetzee': ['Bliksem', 'Donder', 'Reënboog'],
  'Fatima Essop': ['Sultana'],
  'Megan O’Connor': ['Galway Bay', 'Clover'],
  'Tšepo Molefe': ['Pula'],
  'Chloé du Plessis': ['Bijou', 'Chenin'],
  'Kavita Pillay': ['Masala'],
  'Johan Steyn': ['Kaptein', 'Vonk'],
  'Nomsa Zulu': ['Thandi'],
  'Rebecca Levy': ['Mazel', 'Biscuit'],
  'Pieter Nel': ['Bles'],
  'Ayanda Ndlovu': ['Shaka', 'Impi'],
  'Sarah Whitfield': ['Earl Grey'],
  'Renée Fourie': ['Liefling', 'Sterretjie'],
  'Kagiso Maseko': ['Tau'],
  'Highveld Polo Syndicate': ['Chukka', 'Tango', 'Pampa', 'Gaucho'],
  'Ilse Brandt': ['Wolke'],
  'Lindiwe Mahlangu': ['Khanya', 'Amarula'],
  'Marco Ferreira': ['Porto'],
  'Emma Sutherland': ['Drakensberg', 'Protea'],
  'Yusuf Adams': ['Sirocco'],
  'Hanlie Venter': ['Koeksister'],
  'Bongani Sithole': ['Madiba Magic'],
};

const buildEmail = name =>
  `${name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z ]/g, '')
    .replaceAll(' ', '.')}@example.test`;

const buildContractValues = (index, today) => {
  const type = TYPE_CYCLE[index % TYPE_CYCLE.length];
  const ageMonths = 2 + ((index * 11 + 12) % 29);
  return {
    type,
    monthlyFeeCents: MONTHLY_FEE_CENTS[type],
    depositCents: MONTHLY_FEE_CENTS[type],
    startDate: addMonthsToDate(getMonthStart(today), -ageMonths),
    terms: `${templates[type]}\n\n${templates.general}`,
    status: 'active',
    vaccinationCheck: 'up_to_date',
  };
};

const linkAccount = async ({ api }, contracts, horses) => {
  const { body } = await api.get('/api/livery-invitations');
  await api.post(`/api/livery-invitations/${body.records[0].id}/accept`, {
    shouldJoinGroup: true,
  });
  for (const horse of horses) {
    const contract = contracts.find(
      ({ horseName }) => horseName === horse.name,
    );
    await api.post(`/api/livery-contracts/${contract.id}/link-horse`, {
      horseId: horse.id,
    });
  }
};

export const seedLivery = async ({ accounts, horses, addRecord, today }) => {
  const { api } = accounts.premium;
  const clientEntries = [
    [
      accounts.free.user.displayName,
      horses.free.map(horse => horse.name),
      accounts.free.email,
    ],
    ...Object.entries(HORSE_NAMES_BY_CLIENT),
  ];
  const contracts = [];
  for (const [index, [name, horseNames, email]] of clientEntries.entries()) {
    const client = await addRecord('livery-clients', {
      name,
      email: email ?? buildEmail(name),
      phone: `082 555 0${110 + index}`,
      address: `${3 + index * 4} Saddle Lane\nMidrand\n1685`,
    });
    for (const horseName of horseNames) {
      const horse = await addRecord('horses', {
        name: horseName,
        sex: /[aei]$/.test(horseName) ? 'mare' : 'gelding',
      });
      contracts.push(
        await addRecord('livery-contracts', {
          ...buildContractValues(contracts.length, today),
          clientId: client.id,
          horseId: horse.id,
          horseName,
          isYardProfile: true,
        }),
      );
    }
  }
  await api.patch(`/api/livery-contracts/${contracts.at(-1).id}`, {
    startDate: addDaysToDate(today, 2),
    vaccinationCheck: 'outstanding',
  });
  await api.patch(`/api/livery-contracts/${contracts.at(-2).id}`, {
    endDate: addDaysToDate(today, 9),
  });
  await linkAccount(accounts.free, contracts, horses.free);

  const listRecords = async typeName =>
    (await api.get(`/api/${typeName}`)).body.records;
  return {
    clients: sort(
      await listRecords('livery-clients'),
      client => client.createdAt,
    ),
    contracts: sort(
      await listRecords('livery-contracts'),
      contract => contract.createdAt,
    ),
  };
};
