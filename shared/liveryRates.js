// A "rate" is a contract's `{type, monthlyFeeCents}` for a month. The contract's own
// fields hold the latest rate, and `previousRates` the earlier ones by ascending `lastMonth`.
import { dequal } from 'dequal';
import { z } from 'zod';
import { getMonth, shiftMonth } from './books/months.js';
import {
  defineMoneyField,
  defineMonthField,
  defineOptionalField,
  defineTextField,
} from './fields.js';
import { liveryContractType } from './livery.js';

const pickRate = ({ type, monthlyFeeCents }) => ({ type, monthlyFeeCents });

export const isSameRate = (first, second) =>
  dequal(pickRate(first), pickRate(second));

export const getRate = (contract, month) =>
  pickRate(
    contract.previousRates.find(({ lastMonth }) => month <= lastMonth) ??
      contract,
  );

/** Lists the rates that start after `month`, each with its `firstMonth`. */
export const listLaterRates = (contract, month) =>
  contract.previousRates
    .filter(({ lastMonth }) => lastMonth >= month)
    .map(({ lastMonth }) => {
      const firstMonth = shiftMonth(lastMonth, 1);
      return { ...getRate(contract, firstMonth), firstMonth };
    });

/** Returns the fields of `contract` that apply `rate` to `firstMonth` and all later months. */
export const applyRate = (contract, rate, firstMonth) => {
  if (firstMonth <= getMonth(contract.startDate)) {
    return { ...pickRate(rate), previousRates: [] };
  }
  const lastMonth = shiftMonth(firstMonth, -1);
  const replacedRate = { ...getRate(contract, lastMonth), lastMonth };
  const earlierRates = contract.previousRates.filter(
    previousRate => previousRate.lastMonth < lastMonth,
  );
  return {
    ...pickRate(rate),
    previousRates: isSameRate(replacedRate, rate)
      ? earlierRates
      : [...earlierRates, replacedRate],
  };
};

/** The edit form of `contract`, in which a changed rate needs a `firstMonth`. */
export const createContractEditSchema = contract =>
  liveryContractType.schema
    .safeExtend({ firstMonth: defineOptionalField(defineMonthField()) })
    .refine(values => values.firstMonth || isSameRate(values, contract), {
      path: ['firstMonth'],
      message: 'required',
    })
    .transform(({ firstMonth, ...values }) =>
      isSameRate(values, contract)
        ? values
        : { ...values, ...applyRate(contract, values, firstMonth) },
    );

/** The form that changes the fee of all contracts whose latest rate has `rateKey`. */
export const feeChangeSchema = z.object({
  rateKey: defineTextField(40),
  monthlyFeeCents: defineMoneyField(),
  firstMonth: defineMonthField(),
});

export const getRateKey = ({ type, monthlyFeeCents }) =>
  `${type}:${monthlyFeeCents}`;
