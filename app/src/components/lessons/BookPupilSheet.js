import {
  guestPupilType,
  MAX_PUPIL_NAME_LENGTH,
} from '@hoofspoor/shared/lessons.js';
import { getNameKey } from '@hoofspoor/shared/recordType.js';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLessonActions } from '../../hooks/lessons/useLessonActions.js';
import {
  useBookablePupils,
  useLaterSlotCount,
} from '../../hooks/lessons/useLessons.js';
import { useRecordActions } from '../../hooks/data/useRecordActions.js';
import { formatDateTime } from '../../utils/format.js';
import { matchesSearch } from '../../utils/search.js';
import { ListGroup, ListRow, SearchInput, Sheet, SwitchRow } from '../index.js';
import { PupilList } from './PupilList.js';

export const BookPupilSheet = ({ slot, bookedPupilIds, onClose }) => {
  const { t } = useTranslation('lessons');
  const [searchText, setSearchText] = useState('');
  const [includesLaterSlots, setIncludesLaterSlots] = useState(false);
  const pupils = useBookablePupils();
  const laterSlotCount = useLaterSlotCount(slot);
  const { bookPupil } = useLessonActions();
  const { createRecord: createGuest } = useRecordActions(guestPupilType);

  const name = searchText.trim();
  const matches = pupils.filter(
    pupil =>
      !bookedPupilIds.includes(pupil.id) && matchesSearch(pupil.name, name),
  );
  const isNewName =
    name !== '' &&
    !pupils.some(pupil => getNameKey(pupil.name) === getNameKey(name));

  const selectPupil = async pupil => {
    await bookPupil({ slot, pupil, includesLaterSlots });
    onClose();
  };

  const bookNewGuest = async () => {
    const guest = await createGuest({ name, phone: null });
    await selectPupil({ ...guest, isGuest: true });
  };

  return (
    <Sheet
      title={t('slot.bookPupil')}
      subtitle={formatDateTime(slot.startsAt)}
      isFullHeight
      onClose={onClose}
      toolbar={
        <SearchInput
          value={searchText}
          onChange={setSearchText}
          placeholder={t('pupils.searchOrAdd')}
          autoCapitalize="words"
          maxLength={MAX_PUPIL_NAME_LENGTH}
        />
      }
    >
      {laterSlotCount > 0 ? (
        <ListGroup>
          <SwitchRow
            title={t('slot.bookWeekly')}
            subtitle={t('slot.bookWeeklyHint', { count: laterSlotCount })}
            value={includesLaterSlots}
            onChange={setIncludesLaterSlots}
          />
        </ListGroup>
      ) : null}
      {matches.length > 0 ? (
        <PupilList pupils={matches} onSelect={selectPupil} />
      ) : null}
      {isNewName ? (
        <ListRow
          isCard
          icon={UserPlus}
          title={t('pupils.bookByName', { name })}
          subtitle={t('pupils.bookByNameHint')}
          onPress={bookNewGuest}
        />
      ) : null}
    </Sheet>
  );
};
