import { useNavigation } from '@react-navigation/native';
import { group } from 'd3-array';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import {
  useCurrentContracts,
  useLiveryClients,
} from '../../hooks/stable/useLivery.js';
import { matchesSearch } from '../../utils/search.js';
import {
  AppText,
  Avatar,
  EmptyState,
  ListRow,
  PagedListGroup,
  PillButton,
  SearchInput,
  SegmentedControl,
} from '../index.js';
import { ChangeFeesButton } from './ChangeFeesButton.js';
import { ContractRow } from './ContractRow.js';

const NoMatches = () => {
  const { t } = useTranslation('livery');
  return (
    <AppText tone="secondary" isCentered>
      {t('list.noMatches')}
    </AppText>
  );
};

const ContractList = ({ contracts, searchText }) => {
  const { t } = useTranslation('livery');
  const matches = contracts.filter(({ horseName, clientName }) =>
    matchesSearch(`${horseName} ${clientName}`, searchText),
  );
  if (matches.length === 0) {
    return <NoMatches />;
  }
  const contractsByGroup = group(matches, ({ status }) =>
    status === 'onboarding' ? 'onboarding' : 'active',
  );
  return ['onboarding', 'active'].map(status => (
    <PagedListGroup
      key={status}
      title={t(`list.${status}`)}
      items={contractsByGroup.get(status) ?? []}
      renderItem={contract => (
        <ContractRow key={contract.id} contract={contract} hasClientName />
      )}
    />
  ));
};

const ClientList = ({ stableId, clients, contracts, searchText }) => {
  const { t } = useTranslation('livery');
  const navigation = useNavigation();
  const { guardAction } = useFeatureGate('stable');
  const contractsByClientId = group(contracts, contract => contract.clientId);
  const matches = clients.filter(({ name }) => matchesSearch(name, searchText));

  const listHorseNames = client =>
    contractsByClientId
      .get(client.id)
      ?.map(contract => contract.horseName)
      .join(', ') ?? t('client.noHorses');

  return (
    <>
      <PillButton
        variant="secondary"
        size="small"
        label={t('client.add')}
        onPress={guardAction(() =>
          navigation.navigate('LiveryClientForm', { stableId }),
        )}
      />
      {matches.length === 0 ? <NoMatches /> : null}
      <PagedListGroup
        items={matches}
        renderItem={client => (
          <ListRow
            key={client.id}
            leading={<Avatar name={client.name} />}
            title={client.name}
            subtitle={listHorseNames(client)}
            badge={client.userId ? t('link.badge') : undefined}
            onPress={() =>
              navigation.navigate('LiveryClient', { clientId: client.id })
            }
          />
        )}
      />
    </>
  );
};

export const LiveryTab = ({ stable }) => {
  const { t } = useTranslation('livery');
  const [view, setView] = useState('horses');
  const [searchText, setSearchText] = useState('');
  const { contracts } = useCurrentContracts(stable.id);
  const { clients, isLoading } = useLiveryClients(stable.id);

  if (clients.length === 0) {
    return isLoading ? null : (
      <EmptyState
        icon={FileText}
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  }
  return (
    <>
      <SegmentedControl
        label={t('tab')}
        options={[
          {
            value: 'horses',
            label: t('list.horses', { value: contracts.length }),
          },
          {
            value: 'clients',
            label: t('list.clients', { value: clients.length }),
          },
        ]}
        value={view}
        onChange={setView}
      />
      <SearchInput
        value={searchText}
        onChange={setSearchText}
        placeholder={t('list.search')}
      />
      {view === 'horses' ? (
        <>
          <ChangeFeesButton contracts={contracts} />
          <ContractList contracts={contracts} searchText={searchText} />
        </>
      ) : (
        <ClientList
          stableId={stable.id}
          clients={clients}
          contracts={contracts}
          searchText={searchText}
        />
      )}
    </>
  );
};
