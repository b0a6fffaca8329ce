import { challengeEntryType } from '@hoofspoor/shared/challenges.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useParticipatingGroups } from '../../hooks/challenges/useChallenges.js';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { FilterChips, Section, TextButton } from '../index.js';
import { Board } from './Board.js';
import { BoardSwitch } from './BoardSwitch.js';

/** The board of one of the user's groups that takes part in `challenge`. */
export const BoardSection = ({ challenge, initialGroupId }) => {
  const { t } = useTranslation('challenges');
  const participants = useParticipatingGroups(challenge);
  const confirmDelete = useConfirmedDelete(challengeEntryType);
  const [selectedGroupId, setSelectedGroupId] = useState(initialGroupId);

  if (participants.length === 0) {
    return null;
  }
  const { group, entry } =
    participants.find(
      participant => participant.group.id === selectedGroupId,
    ) ?? participants[0];

  const withdrawGroup = () =>
    confirmDelete(entry, {
      title: t('withdraw.title', { group: group.name }),
      message: t('withdraw.message'),
      confirmLabel: t('withdraw.confirm'),
    });

  return (
    <Section title={participants.length > 1 ? t('board.title') : group.name}>
      {participants.length > 1 && (
        <FilterChips
          label={t('board.title')}
          value={group.id}
          onChange={setSelectedGroupId}
          options={participants.map(participant => ({
            value: participant.group.id,
            label: participant.group.name,
          }))}
        />
      )}
      <Board groupId={group.id} challenge={challenge} />
      <BoardSwitch groupId={group.id} />
      {entry && group.isAdmin && (
        <TextButton
          tone="danger"
          label={t('withdraw.action')}
          onPress={withdrawGroup}
        />
      )}
    </Section>
  );
};
