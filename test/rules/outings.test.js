import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import {
  getReadinessCategory,
  OUTING_TYPES,
} from '@hoofspoor/shared/outings.js';
import { buildPackingList } from '@hoofspoor/shared/packing.js';
import {
  listTemplateItems,
  TEMPLATE_KEYS,
} from '@hoofspoor/shared/packingTemplates.js';

const require = createRequire(import.meta.url);

for (const [score, expectedCategory] of [
  [0, 'not_ready'],
  [3, 'not_ready'],
  [4, 'nearly_ready'],
  [6, 'nearly_ready'],
  [7, 'ready'],
  [8, 'ready'],
]) {
  test(`a score of ${score} is ${expectedCategory}`, () => {
    assert.equal(getReadinessCategory(score), expectedCategory);
  });
}

for (const type of OUTING_TYPES) {
  test(`the ${type} template repeats no item`, () => {
    const keys = listTemplateItems(type).map(item => item.templateKey);

    assert.deepEqual(keys, [...new Set(keys)]);
  });
}

for (const language of ['en', 'af']) {
  test(`every template item has a label in "${language}"`, () => {
    const { items } = require(`../../app/src/i18n/${language}/outings.json`);

    assert.deepEqual(Object.keys(items).sort(), [...TEMPLATE_KEYS].sort());
  });
}

test('changing the outing type keeps checked custom items and common items', () => {
  const storedItems = [
    { templateKey: 'helmet', isChecked: true },
    { templateKey: 'dressage_test', isChecked: true },
    { label: 'Carrots', isChecked: true },
  ];

  const items = buildPackingList({ type: 'endurance' }, storedItems);

  assert.deepEqual(
    items.filter(item => item.isChecked),
    [storedItems[0], storedItems[2]],
  );
});
