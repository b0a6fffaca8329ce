import { canOwnAnotherHorse } from '@hoofspoor/shared/horses.js';
import {
  hasYardProfile,
  liveryContractType,
} from '@hoofspoor/shared/livery.js';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useOwnedHorses } from '../../hooks/horses/useHorses.js';
import { useRecordActions } from '../../hooks/data/useRecordActions.js';
import { Banner, confirmAction, HorseIcon, OptionSheet } from '../index.js';

/** Lets the client grant or withdraw the yard's access to the contract's horse. */
export const HorseConsentBanner = ({ contract }) => {
  const { t } = useTranslation('livery');
  const user = useCurrentUser();
  const { openPaywall } = useFeatureGate('unlimitedHorses');
  const { runAction } = useRecordActions(liveryContractType);
  const [isChoosing, setIsChoosing] = useState(false);
  const { ownedHorses } = useOwnedHorses();
  const name = contract.horseName;

  const linkHorse = async (horseId, horseName) => {
    const isConfirmed = await confirmAction({
      title: t('consent.confirmTitle', { name: horseName }),
      message: t('consent.confirmMessage'),
      confirmLabel: t('consent.agree'),
    });
    if (isConfirmed) {
      await runAction(contract, 'link-horse', {
        body: { horseId },
        localFields: { consentUserId: user.id, isHorseShared: true },
      });
    }
  };

  const unlinkHorse = () =>
    runAction(contract, 'unlink-horse', {
      localFields: { isHorseShared: false },
    });

  if (contract.isHorseShared && contract.consentUserId === user.id) {
    return (
      <Banner
        tone="success"
        icon={Link}
        message={t('consent.shared', { name })}
        actionLabel={t('consent.stop')}
        onAction={unlinkHorse}
      />
    );
  }

  const options = ownedHorses.map(horse => ({
    icon: HorseIcon,
    label: horse.name,
    onPress: () => linkHorse(horse.id, horse.name),
  }));
  if (hasYardProfile(contract)) {
    const isLocked = !canOwnAnotherHorse(user.tier, ownedHorses.length);
    options.push({
      icon: Plus,
      label: t('consent.adopt', { name }),
      subtitle: t('consent.adoptHint'),
      isLocked,
      onPress: isLocked ? openPaywall : () => linkHorse(null, name),
    });
  }
  const hasOptions = options.length > 0;

  return (
    <>
      <Banner
        icon={Link}
        message={t(hasOptions ? 'consent.offer' : 'consent.addHorseFirst', {
          name,
        })}
        actionLabel={hasOptions ? t('consent.link') : undefined}
        onAction={() => setIsChoosing(true)}
      />
      <OptionSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('consent.choose', { name })}
        options={options}
      />
    </>
  );
};
