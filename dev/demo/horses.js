import { randomUUID } from 'node:crypto';
import { uploadPhoto } from '../server/uploadPhoto.js';
import { createRecord } from './createRecord.js';
import { renderPortrait } from './portraits/renderPortrait.js';

const HORSES_BY_TIER = {
  free: [
    {
      name: 'Naledi',
      sex: 'mare',
      breed: 'Basuto pony',
      colour: 'Dark bay',
      birthDate: '2015-10-21',
      heightHands: 14.1,
      notes: 'Sure-footed on any ground. Opens her own stable door.',
    },
    {
      name: 'Rooibos',
      sex: 'gelding',
      breed: 'Nooitgedachter',
      colour: 'Red roan',
      birthDate: '2018-11-03',
      heightHands: 14.3,
    },
  ],
  basic: [
    {
      name: 'Karoo Storm',
      sex: 'gelding',
      breed: 'Thoroughbred',
      colour: 'Grey',
      birthDate: '2016-09-14',
      heightHands: 16.1,
      sire: 'Highveld Thunder',
      dam: 'Karoo Mist',
      passportNumber: 'ZA 16 04417',
      microchipNumber: '710098100204417',
      notes: 'Off the track since 2021. Loads best with a companion.',
    },
    {
      name: 'Fynbos',
      sex: 'mare',
      breed: 'SA Boerperd',
      colour: 'Chestnut',
      birthDate: '2014-12-02',
      heightHands: 15.1,
      sire: 'Bergsig Kaptein',
      dam: 'Bergsig Protea',
      passportNumber: 'ZA 14 01982',
    },
    {
      name: 'Zahir',
      sex: 'gelding',
      breed: 'Arabian',
      colour: 'Bay',
      birthDate: '2019-10-08',
      heightHands: 15,
      sire: 'Kalahari Sultan',
      dam: 'Desert Amira',
      notes: 'Building up to his first 80 km.',
    },
  ],
  premium: [
    {
      name: 'Inkosi',
      sex: 'stallion',
      breed: 'Friesian',
      colour: 'Black',
      birthDate: '2013-11-17',
      heightHands: 16,
      sire: 'Wiebe van Doornkloof',
      dam: 'Nomvula',
    },
    {
      name: 'Marula',
      sex: 'mare',
      breed: 'Welsh cross',
      colour: 'Palomino',
      birthDate: '2010-01-25',
      heightHands: 13.2,
      notes: 'School pony. Prone to laminitis, so no spring grass.',
    },
    {
      name: 'Tugela',
      sex: 'gelding',
      breed: 'Appaloosa',
      colour: 'Leopard spotted',
      birthDate: '2017-09-30',
      heightHands: 15.2,
    },
  ],
  professional: [
    {
      name: 'Jacaranda',
      sex: 'mare',
      breed: 'SA Warmblood',
      colour: 'Liver chestnut',
      birthDate: '2015-10-12',
      heightHands: 16.2,
      sire: 'Midlands Maestro',
      dam: 'Lady Jasmine',
      passportNumber: 'ZA 15 03310',
      microchipNumber: '710098100103310',
    },
    {
      name: 'Cape Doctor',
      sex: 'gelding',
      breed: 'Hanoverian',
      colour: 'Bay',
      birthDate: '2017-11-28',
      heightHands: 16.3,
      sire: 'Donnerberg',
      dam: 'Southeaster',
      passportNumber: 'ZA 17 05126',
    },
  ],
};

const addHorse = async (account, profile, paletteIndex) => {
  const photoKey = randomUUID();
  const horse = await createRecord(account, 'horses', {
    ...profile,
    photoKeys: [photoKey],
  });
  const portrait = await renderPortrait({
    colour: profile.colour,
    paletteIndex,
  });
  await uploadPhoto(account, photoKey, portrait);
  return horse;
};

/** Returns `horses.<tier>`: the records of that account's horses, in the order above. */
export const seedHorses = async ({ accounts }) => {
  const horses = {};
  for (const [tier, profiles] of Object.entries(HORSES_BY_TIER)) {
    horses[tier] = [];
    for (const [index, profile] of profiles.entries()) {
      horses[tier].push(await addHorse(accounts[tier], profile, index));
    }
  }
  return { horses };
};
