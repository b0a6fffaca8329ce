import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '../i18n/i18n.js';
import { joinDetails } from './format.js';

export const getAgeYears = birthDate =>
  differenceInYears(new Date(), parseISO(birthDate));

/** Returns a line such as "Mare · Bay · Boerperd". */
export const describeHorse = horse =>
  joinDetails([i18n.t(`horses:sexes.${horse.sex}`), horse.colour, horse.breed]);
