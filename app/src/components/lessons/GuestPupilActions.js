import { guestPupilType } from '@hoofspoor/shared/lessons.js';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { openDialer } from '../../utils/dialer.js';
import { IconButton } from '../index.js';
import { GuestPupilSheet } from './GuestPupilSheet.js';

export const GuestPupilActions = ({ guest }) => {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  const [isEditing, setIsEditing] = useState(false);
  const confirmDelete = useConfirmedDelete(guestPupilType);
  const { name, phone } = guest;

  const deleteGuest = () =>
    confirmDelete(guest, {
      title: t('pupils.deleteTitle', { name }),
      message: t('pupils.deleteMessage'),
      onDeleted: () => {
        setIsEditing(false);
        navigation.goBack();
      },
    });

  return (
    <>
      {phone ? (
        <IconButton
          icon={Phone}
          label={t('pupils.call', { name })}
          onPress={() => openDialer(phone)}
        />
      ) : null}
      <IconButton
        icon={Pencil}
        label={t('pupils.edit')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing ? (
        <GuestPupilSheet
          guest={guest}
          onClose={() => setIsEditing(false)}
          onDelete={deleteGuest}
        />
      ) : null}
    </>
  );
};
