import { challengeType } from '@hoofspoor/shared/challenges.js';
import { toSastInstant } from '@hoofspoor/shared/dates.js';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useBoard,
  useCustomChallenges,
  useJoinedChallenges,
  useOpenChallenge,
} from '../../hooks/challenges/useChallenges.js';
import { usePagedRecords } from '../../hooks/data/useRecords.js';
import { useSastToday } from '../../hooks/useToday.js';
import {
  formatAmount,
  formatChallengeDates,
} from '../../utils/challengeText.js';
import {
  DetailRow,
  Divider,
  EmptyState,
  ListGroup,
  ListRow,
  PillButton,
  TextButton,
} from '../index.js';
import { AddChallengeSheet } from './AddChallengeSheet.js';
import { BoardSwitch } from './BoardSwitch.js';
import { ChallengeCard } from './ChallengeCard.js';

const GroupChallengeCard = ({ challenge }) => {
  const { t } = useTranslation('challenges');
  const { data: board } = useBoard(challenge.groupId, challenge);
  return (
    <ChallengeCard challenge={challenge}>
      {board && (
        <>
          <Divider />
          <DetailRow
            isStrong
            label={t('board.totalOfRiders', { count: board.rows.length })}
            value={formatAmount(challenge.metric, board.total)}
          />
        </>
      )}
    </ChallengeCard>
  );
};

const PastChallenges = ({ groupId }) => {
  const { t } = useTranslation('challenges');
  const openChallenge = useOpenChallenge();
  const { records, hasMore, loadMore } = usePagedRecords(challengeType, {
    index: 'byGroup',
    prefix: [groupId],
    to: toSastInstant(useSastToday()),
    isDescending: true,
  });

  return records.length > 0 ? (
    <>
      <ListGroup title={t('group.past')}>
        {records.map(challenge => (
          <ListRow
            key={challenge.id}
            title={challenge.title}
            subtitle={formatChallengeDates(challenge)}
            onPress={() => openChallenge(challenge)}
          />
        ))}
      </ListGroup>
      {hasMore && <TextButton label={t('actions.more')} onPress={loadMore} />}
    </>
  ) : null;
};

export const GroupChallengesTab = ({ group }) => {
  const { t } = useTranslation('challenges');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isInGroup = challenge => challenge.groupId === group.id;
  const joinedChallenges = useJoinedChallenges().filter(isInGroup);
  const challenges = [
    ...useCustomChallenges().filter(isInGroup),
    ...joinedChallenges,
  ];

  const openSheet = () => setIsSheetOpen(true);

  return (
    <>
      {challenges.length === 0 ? (
        <EmptyState
          isCompact
          icon={Flag}
          title={t('group.emptyTitle')}
          message={t(group.isAdmin ? 'group.emptyAdmin' : 'group.emptyMember')}
          actionLabel={group.isAdmin ? t('group.add') : undefined}
          onAction={group.isAdmin ? openSheet : undefined}
        />
      ) : (
        <>
          <BoardSwitch groupId={group.id} />
          {challenges.map(challenge => (
            <GroupChallengeCard key={challenge.id} challenge={challenge} />
          ))}
          {group.isAdmin && (
            <PillButton
              variant="secondary"
              icon={Plus}
              label={t('group.add')}
              onPress={openSheet}
            />
          )}
        </>
      )}
      <PastChallenges groupId={group.id} />
      <AddChallengeSheet
        groupId={group.id}
        joinedChallenges={joinedChallenges}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};
