import {
  challengeEntryType,
  challengeType,
  isSameSeries,
} from '@hoofspoor/shared/challenges.js';
import { toSastInstant } from '@hoofspoor/shared/dates.js';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useBoard,
  useCustomChallenges,
  useJoinedChallenges,
  useOpenChallenge,
  useStandardChallenges,
} from '../../hooks/useChallenges.js';
import { useFeatureGate } from '../../hooks/useFeatureGate.js';
import { useRecordActions } from '../../hooks/useRecordActions.js';
import { usePagedRecords } from '../../hooks/useRecords.js';
import { useSastToday } from '../../hooks/useSastToday.js';
import {
  formatAmount,
  formatChallengeDates,
  formatChallengeTitle,
} from '../../utils/challengeText.js';
import {
  DetailRow,
  Divider,
  EmptyState,
  ListGroup,
  ListRow,
  OptionSheet,
  PillButton,
  Screen,
  TextButton,
} from '../index.js';
import { BoardSwitch } from './BoardSwitch.js';
import { ChallengeCard } from './ChallengeCard.js';

const METRIC_ICONS = { distance: Route, rides: Repeat, duration: Timer };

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

const AddChallengeSheet = ({ groupId, joinedChallenges, isOpen, onClose }) => {
  const { t } = useTranslation('challenges');
  const navigation = useNavigation();
  const { createRecord } = useRecordActions(challengeEntryType);
  const { isUnlocked, openPaywall } = useFeatureGate('basicChallenges');
  const availableChallenges = useStandardChallenges().filter(
    challenge =>
      !joinedChallenges.some(joined => isSameSeries(joined, challenge)),
  );

  const buildJoinOption = ({ period, metric, tierRequired }) => {
    const isLocked = tierRequired !== 'free' && !isUnlocked;
    return {
      icon: METRIC_ICONS[metric],
      label: formatChallengeTitle({ period, metric }),
      subtitle: t(`periods.${period}.join`),
      isLocked,
      onPress: isLocked
        ? openPaywall
        : () => createRecord({ groupId, period, metric }),
    };
  };

  return (
    <OptionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('group.add')}
      options={[
        {
          icon: Pencil,
          label: t('group.create'),
          subtitle: t('group.createDetail'),
          onPress: () => navigation.navigate('ChallengeForm', { groupId }),
        },
        ...availableChallenges.map(buildJoinOption),
      ]}
    />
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

export const GroupChallengesTab = ({ group, screenProps }) => {
  const { t } = useTranslation('challenges');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isInGroup = challenge => challenge.groupId === group.id;
  const joinedChallenges = useJoinedChallenges().filter(isInGroup);
  const challenges = [
    ...useCustomChallenges().filter(isInGroup),
    ...joinedChallenges,
  ];

  return (
    <Screen
      {...screenProps}
      footer={
        group.isAdmin && (
          <PillButton
            icon={Plus}
            label={t('group.add')}
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
    >
      {challenges.length === 0 ? (
        <EmptyState
          isCompact
          icon={Flag}
          title={t('group.emptyTitle')}
          message={t(group.isAdmin ? 'group.emptyAdmin' : 'group.emptyMember')}
        />
      ) : (
        <BoardSwitch groupId={group.id} />
      )}
      {challenges.map(challenge => (
        <GroupChallengeCard key={challenge.id} challenge={challenge} />
      ))}
      <PastChallenges groupId={group.id} />
      <AddChallengeSheet
        groupId={group.id}
        joinedChallenges={joinedChallenges}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
};
