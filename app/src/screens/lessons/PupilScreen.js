import { guestPupilType } from '@hoofspoor/shared/lessons.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SharedRideRow } from '../../components/feed/SharedRideRow.js';
import {
  EmptyState,
  ListScreen,
  LoadingState,
  Screen,
  TextTabs,
} from '../../components/index.js';
import { GuestPupilActions } from '../../components/lessons/GuestPupilActions.js';
import { LessonHistoryScreen } from '../../components/lessons/LessonHistoryScreen.js';
import { usePupils } from '../../hooks/lessons/useLessons.js';
import { useRecord } from '../../hooks/data/useRecords.js';
import { useRidesSharedBy } from '../../hooks/groups/useSharedRides.js';
import { joinDetails } from '../../utils/format.js';

const PupilLessons = ({ pupil, ...screenProps }) => {
  const { t } = useTranslation('lessons');
  return (
    <LessonHistoryScreen
      query={{ index: 'byPupil', prefix: [pupil.id] }}
      title={pupil.name}
      emptyState={
        <EmptyState title={t('empty.title')} message={t('pupils.noLessons')} />
      }
      {...screenProps}
    />
  );
};

const PupilRides = ({ pupil, toolbar }) => {
  const { t } = useTranslation('lessons');
  const { rides, isLoading, loadMore } = useRidesSharedBy(pupil.id);
  return (
    <ListScreen
      title={pupil.name}
      toolbar={toolbar}
      data={rides}
      renderItem={({ item }) => <SharedRideRow ride={item} />}
      isLoading={isLoading}
      onEndReached={loadMore}
      emptyState={
        <EmptyState
          title={t('pupils.noRides.title')}
          message={t('pupils.noRides.message', { name: pupil.name })}
        />
      }
    />
  );
};

const RiderPupil = ({ pupil }) => {
  const { t } = useTranslation('lessons');
  const [tab, setTab] = useState('lessons');
  const TabContent = tab === 'lessons' ? PupilLessons : PupilRides;
  const options = [
    { value: 'lessons', label: t('title') },
    { value: 'rides', label: t('tabs.sharedRides') },
  ];
  return (
    <TabContent
      pupil={pupil}
      toolbar={<TextTabs options={options} value={tab} onChange={setTab} />}
    />
  );
};

const GuestPupil = ({ pupil }) => {
  const { t } = useTranslation('lessons');
  const { record: guest } = useRecord(guestPupilType, pupil.id);
  return (
    <PupilLessons
      pupil={pupil}
      subtitle={joinDetails([t('pupils.guest'), guest?.phone])}
      actions={guest ? <GuestPupilActions guest={guest} /> : null}
    />
  );
};

export const PupilScreen = ({ route }) => {
  const { t } = useTranslation('sync');
  const { pupils, isLoading } = usePupils();
  const pupil = pupils.find(({ id }) => id === route.params.pupilId);

  if (!pupil) {
    return (
      <Screen>
        {isLoading ? (
          <LoadingState />
        ) : (
          <EmptyState
            title={t('missing.title')}
            message={t('missing.message')}
          />
        )}
      </Screen>
    );
  }
  return pupil.isGuest ? (
    <GuestPupil pupil={pupil} />
  ) : (
    <RiderPupil pupil={pupil} />
  );
};
