import { showEntryType } from '@hoofspoor/shared/shows/entries.js';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { VaccinationCheck } from '../../components/health/VaccinationCheck.js';
import {
  IconButton,
  ListGroup,
  ListRow,
  PillButton,
  Screen,
  TextCard,
} from '../../components/index.js';
import { ReadOnlyBanner } from '../../components/plans/ReadOnlyBanner.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { ResultCard } from '../../components/shows/ResultCard.js';
import { ResultSheet } from '../../components/shows/ResultSheet.js';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useHorses } from '../../hooks/horses/useHorses.js';
import { useToday } from '../../hooks/useToday.js';
import { formatRelativeDay, joinDetails } from '../../utils/format.js';

const ShowEntryDetail = ({ entry, navigation }) => {
  const { t } = useTranslation('shows');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { guardAction } = useFeatureGate('shows');
  const confirmDelete = useConfirmedDelete(showEntryType);
  const { horseId, showName, date, discipline } = entry;
  const horse = useHorses().horsesById.get(horseId);
  const isFuture = date > useToday();

  const openForm = guardAction(params =>
    navigation.navigate('ShowEntryForm', params),
  );

  // An entry whose horse no longer exists needs the full form, to pick another.
  const openResultForm = () =>
    horseId ? setIsSheetOpen(true) : openForm({ entryId: entry.id });

  const deleteEntry = () =>
    confirmDelete(entry, {
      title: t('delete.title'),
      message: t('delete.message'),
      onDeleted: () => navigation.goBack(),
    });

  return (
    <Screen
      title={showName}
      subtitle={joinDetails([horse?.name, formatRelativeDay(date)])}
      actions={
        <IconButton
          icon={Pencil}
          label={t('edit')}
          onPress={() => openForm({ entryId: entry.id })}
        />
      }
      footer={
        entry.result === 'entered' ? (
          <PillButton
            variant={isFuture ? 'secondary' : 'primary'}
            label={t(isFuture ? 'withdraw' : 'addResult')}
            onPress={guardAction(openResultForm)}
          />
        ) : null
      }
    >
      <ReadOnlyBanner feature="shows" />
      <ResultCard entry={entry} />
      <TextCard title={t('labels.notes')} text={entry.notes} />
      {horse && isFuture && entry.result === 'entered' ? (
        <VaccinationCheck horse={horse} date={date} />
      ) : null}
      <ListGroup>
        <ListRow
          icon={Plus}
          title={t('addClass')}
          onPress={() =>
            openForm({ initialValues: { horseId, showName, date, discipline } })
          }
        />
        <ListRow
          isDestructive
          icon={Trash}
          title={t('delete.action')}
          hasChevron={false}
          onPress={deleteEntry}
        />
      </ListGroup>
      {isSheetOpen ? (
        <ResultSheet entry={entry} onClose={() => setIsSheetOpen(false)} />
      ) : null}
    </Screen>
  );
};

export const ShowEntryScreen = ({ navigation, route }) => (
  <RecordLoader recordType={showEntryType} id={route.params.entryId}>
    {entry => <ShowEntryDetail entry={entry} navigation={navigation} />}
  </RecordLoader>
);
