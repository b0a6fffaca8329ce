import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  defineDateField,
  defineDecimalField,
  defineEmailField,
  defineEnumField,
  defineIdListField,
  defineInstantField,
  defineIntegerField,
  defineMoneyField,
  defineOptionalField,
  defineTextField,
  defineTimeField,
} from '@hoofspoor/shared/fields.js';

const ID = '3f2b8c1e-5a4d-4e6f-9b7a-0c1d2e3f4a5b';

const SCHEMAS = {
  text: defineTextField(5),
  email: defineEmailField(),
  enum: defineEnumField(['mare', 'gelding']),
  date: defineDateField(),
  time: defineTimeField(),
  instant: defineInstantField(),
  decimal: defineDecimalField({ min: 0, max: 100, unitPattern: /kg$/i }),
  integer: defineIntegerField({ min: 1, max: 5000 }),
  money: defineMoneyField(),
  optionalMoney: defineOptionalField(defineMoneyField()),
  idList: defineIdListField(2),
};

const ACCEPTED_CASES = [
  ['text', ' Sto\0rm ', 'Storm'],
  ['email', ' Anna@Example.CO.ZA ', 'anna@example.co.za'],
  ['date', '2028-02-29', '2028-02-29'],
  ['time', '08:05', '08:05'],
  ['instant', '2027-01-08T10:00:00+02:00', '2027-01-08T08:00:00.000Z'],
  ['decimal', '2,5 KG', 2.5],
  ['integer', '1,250', 1250],
  ['money', 'R1 000,50', 100050],
  ['optionalMoney', '  ', null],
  ['optionalMoney', undefined, null],
  ['optionalMoney', '0', 0],
  ['idList', [ID, ID.toUpperCase()], [ID]],
];

const REJECTED_CASES = [
  ['text', undefined, 'required'],
  ['text', '   ', 'required'],
  ['text', 'Storms', 'too_long:5'],
  ['text', 5, 'invalid_text'],
  ['email', 'anna@', 'invalid_email'],
  ['enum', null, 'required'],
  ['enum', 'pony', 'invalid_choice'],
  ['date', '2027-02-29', 'invalid_date'],
  ['date', '0027-01-08', 'invalid_date'],
  ['time', '24:00', 'invalid_time'],
  ['decimal', '', 'required'],
  ['decimal', 'two', 'invalid_number'],
  ['decimal', '1,250', 'ambiguous_number'],
  ['decimal', '-1', 'too_small:0'],
  ['decimal', '101', 'too_large:100'],
  ['integer', '2,5', 'not_integer'],
  ['money', '-5', 'negative_amount'],
  ['money', 10.5, 'invalid_amount'],
  ['money', '10000000.01', 'amount_too_large'],
  ['idList', [ID, ID, ID], 'too_many:2'],
];

for (const [name, input, expected] of ACCEPTED_CASES) {
  test(`the ${name} field normalises ${JSON.stringify(input)}`, () => {
    assert.deepEqual(SCHEMAS[name].parse(input), expected);
  });
}

test('every field accepts its own output unchanged', () => {
  for (const [name, , output] of ACCEPTED_CASES) {
    assert.deepEqual(SCHEMAS[name].parse(output), output);
  }
});

for (const [name, input, expectedCode] of REJECTED_CASES) {
  test(`the ${name} field reports ${JSON.stringify(input)} as ${expectedCode}`, () => {
    assert.equal(
      SCHEMAS[name].safeParse(input).error.issues[0].message,
      expectedCode,
    );
  });
}

test('an oversized list is refused without parsing its items', () => {
  const { error } = defineIdListField(2).safeParse(['a', 'b', 'c']);
  assert.deepEqual(
    error.issues.map(issue => issue.message),
    ['too_many:2'],
  );
});
