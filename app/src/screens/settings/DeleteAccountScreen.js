import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  Card,
  ListGroup,
  ListRow,
  OptionSheet,
  PillButton,
  Screen,
} from '../../components/index.js';
import { DeleteAccountSheet } from '../../components/settings/DeleteAccountSheet.js';
import { ExportRow } from '../../components/settings/ExportRow.js';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useHorses } from '../../hooks/horses/useHorses.js';
import { useStables } from '../../hooks/stable/useStables.js';

export const DeleteAccountScreen = ({ navigation }) => {
  const { t } = useTranslation('settings');
  const { horses } = useHorses('transfer');
  const user = useCurrentUser();
  const ownStable = useStables().stables.find(
    stable => stable.ownerId === user.id,
  );
  const [isChoosingHorse, setIsChoosingHorse] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <PillButton
          variant="danger"
          label={t('deletion.submit')}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Card title={t('deletion.removedTitle')} gap="sm">
        <AppText>{t('deletion.removed')}</AppText>
      </Card>
      {ownStable ? (
        <Banner
          tone="warning"
          message={t('deletion.stable', { name: ownStable.name })}
        />
      ) : null}
      <Card title={t('deletion.keptTitle')} gap="sm">
        <AppText>{t('deletion.kept')}</AppText>
      </Card>
      <ListGroup title={t('deletion.before')}>
        <ExportRow />
        {horses.length > 0 ? (
          <ListRow
            icon={ArrowRightLeft}
            title={t('deletion.transfer')}
            subtitle={t('deletion.transferSubtitle')}
            onPress={() => setIsChoosingHorse(true)}
          />
        ) : null}
      </ListGroup>
      <OptionSheet
        isOpen={isChoosingHorse}
        onClose={() => setIsChoosingHorse(false)}
        title={t('deletion.transfer')}
        options={horses.map(horse => ({
          label: horse.name,
          onPress: () =>
            navigation.navigate('TransferHorse', { horseId: horse.id }),
        }))}
      />
      {isConfirming ? (
        <DeleteAccountSheet onClose={() => setIsConfirming(false)} />
      ) : null}
    </Screen>
  );
};
