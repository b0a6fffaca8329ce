import { useTranslation } from 'react-i18next';
import { describeHorse } from '../../utils/horseDetails.js';
import { ListRow } from '../index.js';
import { HorseAvatar } from './HorseAvatar.js';

export const HorseRow = ({ horse, onPress }) => {
  const { t } = useTranslation('horses');
  const roleBadge =
    horse.role === 'owner'
      ? undefined
      : { label: t(`roles.${horse.role}`), tone: 'accent' };
  return (
    <ListRow
      isCard
      isBadgeBelow
      leading={<HorseAvatar horse={horse} size={64} />}
      title={horse.name}
      subtitle={describeHorse(horse)}
      badge={
        horse.isReadOnly
          ? { label: t('readOnly.badge'), tone: 'warning' }
          : roleBadge
      }
      onPress={onPress}
    />
  );
};
