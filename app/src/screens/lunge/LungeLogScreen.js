import { lungeLogType } from '@hoofspoor/shared/lunge/logs.js';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { IconButton, PillButton, Screen } from '../../components/index.js';
import { LungeLogCard } from '../../components/lunge/LungeLogCard.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';

const LungeLogDetail = ({ log, isNew, navigation }) => {
  const { t } = useTranslation('lunge');
  const confirmDelete = useConfirmedDelete(lungeLogType);
  const isOwnLog = log.userId === useCurrentUser().id;

  const deleteLog = () =>
    confirmDelete(log, {
      title: t('delete.title'),
      message: t('delete.message'),
      onDeleted: () => navigation.goBack(),
    });

  return (
    <Screen
      title={t(isNew ? 'log.savedTitle' : 'lunging')}
      actions={
        isOwnLog ? (
          <IconButton
            icon={Pencil}
            label={t('log.edit')}
            onPress={() =>
              navigation.navigate('LungeLogForm', { logId: log.id })
            }
          />
        ) : null
      }
      footer={
        isNew ? (
          <PillButton
            label={t('actions.done')}
            onPress={() => navigation.goBack()}
          />
        ) : null
      }
    >
      <LungeLogCard log={log} />
      {isOwnLog ? (
        <PillButton
          variant="danger"
          icon={Trash}
          label={t('delete.action')}
          onPress={deleteLog}
        />
      ) : null}
    </Screen>
  );
};

/** `isNew` marks the log that the timer has just saved. */
export const LungeLogScreen = ({ navigation, route }) => (
  <RecordLoader recordType={lungeLogType} id={route.params.logId}>
    {log => (
      <LungeLogDetail
        log={log}
        isNew={route.params.isNew}
        navigation={navigation}
      />
    )}
  </RecordLoader>
);
