import CloudOff from 'lucide-react-native/icons/cloud-off';
import Radio from 'lucide-react-native/icons/radio';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFollowing } from '../../hooks/rides/useFollowing.js';
import { useRecording } from '../../hooks/rides/useRecorder.js';
import { PillButton } from '../index.js';
import { FollowSheet } from './FollowSheet.js';

export const FollowPanel = () => {
  const { t } = useTranslation('following');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isRiding = useRecording(recording => recording.status !== 'idle');
  const { status } = useFollowing();

  if (!isRiding) {
    return null;
  }
  return (
    <>
      <PillButton
        size="small"
        variant={status === 'live' ? 'primary' : 'secondary'}
        icon={status === 'delayed' ? CloudOff : Radio}
        label={t(`statuses.${status}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <FollowSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
};
