import { liveryClientType } from '@hoofspoor/shared/livery.js';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ExtensionSlot } from '../../components/extensions/ExtensionSlot.js';
import {
  IconButton,
  ListGroup,
  PillButton,
  Screen,
  Section,
} from '../../components/index.js';
import { ClientLinkBanner } from '../../components/livery/ClientLinkBanner.js';
import { ContractRow } from '../../components/livery/ContractRow.js';
import { OnboardButton } from '../../components/livery/OnboardButton.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { ContactCard } from '../../components/stable/ContactCard.js';
import { useConfirmedDelete } from '../../hooks/data/useConfirmedDelete.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useHasInvoices } from '../../hooks/books/useInvoices.js';
import { useClientContracts } from '../../hooks/stable/useLivery.js';
import { useStable } from '../../hooks/stable/useStables.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';

const LiveryClient = ({ client, navigation }) => {
  const { t } = useTranslation('livery');
  const { guardAction } = useFeatureGate('stable');
  const confirmDelete = useConfirmedDelete(liveryClientType);
  const refresh = useRefresh();
  const stable = useStable(client.stableId);
  const contracts = useClientContracts(client.id);
  const hasInvoices = useHasInvoices(client.id);

  const deleteClient = () =>
    confirmDelete(client, {
      title: t('client.deleteTitle', { name: client.name }),
      message: t('client.deleteMessage'),
      onDeleted: () => navigation.goBack(),
    });

  return (
    <Screen
      title={client.name}
      onRefresh={refresh}
      actions={
        <IconButton
          icon={Pencil}
          label={t('client.edit')}
          onPress={guardAction(() =>
            navigation.navigate('LiveryClientForm', { clientId: client.id }),
          )}
        />
      }
    >
      <ListGroup>
        {contracts.map(contract => (
          <ContractRow key={contract.id} contract={contract} />
        ))}
      </ListGroup>
      {stable ? (
        <>
          <OnboardButton
            stable={stable}
            clientId={client.id}
            variant="secondary"
          />
          <ExtensionSlot
            slot="liveryClient.sections"
            stable={stable}
            client={client}
          />
        </>
      ) : null}
      <Section title={t('client.details')}>
        <ContactCard party={client} />
        <ClientLinkBanner client={client} />
      </Section>
      {contracts.length === 0 && !hasInvoices ? (
        <PillButton
          variant="danger"
          icon={Trash}
          label={t('client.delete')}
          onPress={deleteClient}
        />
      ) : null}
    </Screen>
  );
};

export const LiveryClientScreen = ({ navigation, route }) => (
  <RecordLoader recordType={liveryClientType} id={route.params.clientId}>
    {client => <LiveryClient client={client} navigation={navigation} />}
  </RecordLoader>
);
