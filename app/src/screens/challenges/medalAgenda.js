import { toLocalDate } from '@hoofspoor/shared/dates.js';
import { medalType } from '@hoofspoor/shared/medals.js';
import {
  formatMedalName,
  formatMedalResult,
} from '../../utils/challengeText.js';

const buildAgendaItem = medal => ({
  id: medal.id,
  kind: 'medal',
  date: toLocalDate(medal.earnedAt),
  title: formatMedalName(medal.level),
  subtitle: formatMedalResult(medal),
  screen: 'Medal',
  params: { medalId: medal.id },
});

export const medalAgendaSource = {
  topics: [medalType],
  async loadItems({ store, from, before }) {
    const medals = await store.listRecords(medalType, {
      index: 'byEarnedAt',
      from,
      before,
    });
    return medals.map(buildAgendaItem);
  },
};
