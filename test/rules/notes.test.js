import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getNoteVisibility, noteType } from '@hoofspoor/shared/notes.js';
import { filterNotes } from '../../app/src/utils/noteFilters.js';
import { formatNoteTitle } from '../../app/src/utils/noteText.js';

const buildNote = values => ({
  ...noteType.schema.parse({ body: 'Môre: new shoes' }),
  ownerId: 'author',
  ownerName: 'Annelie Botha',
  horseName: 'Storm',
  ...values,
});

const countMatches = searchText =>
  filterNotes([buildNote()], { userId: 'author', visibility: null, searchText })
    .length;

test('a note is private by default', () => {
  assert.equal(getNoteVisibility(buildNote(), 'author'), 'private');
});

test('a note with only a group is shared', () => {
  const note = buildNote({ sharedGroupIds: ['group'] });

  assert.equal(getNoteVisibility(note, 'author'), 'shared');
});

for (const [searchText, expectedCount] of [
  ['MORE', 1],
  [' shoes  new ', 1],
  ['storm shoes', 1],
  ['annelie', 1],
  ['shoes saddle', 0],
  ['.*', 0],
]) {
  test(`the search "${searchText}" has ${expectedCount} matches`, () => {
    assert.equal(countMatches(searchText), expectedCount);
  });
}

test('a title is the first line', () => {
  assert.equal(formatNoteTitle({ body: 'Farrier\nTuesday' }), 'Farrier');
});

test('a long title is truncated without splitting a surrogate pair', () => {
  const prefix = `${'a'.repeat(59)}🐴`;

  assert.equal(formatNoteTitle({ body: `${prefix}b` }), `${prefix}…`);
});
