import { toContractRecipient } from '@hoofspoor/shared/feedStock.js';
import { liveryContractType } from '@hoofspoor/shared/livery.js';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { FeedPlanEditor } from '../../components/feedStock/FeedPlanEditor.js';
import { FeedPlanRows } from '../../components/feedStock/FeedPlanRows.js';
import {
  Banner,
  IconButton,
  PillButton,
  Screen,
  Section,
  TextCard,
} from '../../components/index.js';
import { ContractManagerMenu } from '../../components/livery/ContractManagerMenu.js';
import { ContractSummary } from '../../components/livery/ContractSummary.js';
import { HorseConsentBanner } from '../../components/livery/HorseConsentBanner.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { useOwnClients } from '../../hooks/stable/useLivery.js';
import { useShareDownload } from '../../hooks/data/useShareDownload.js';
import { useStable } from '../../hooks/stable/useStables.js';
import { useRefresh } from '../../hooks/sync/useSyncStatus.js';

const LiveryContract = ({ contract, navigation }) => {
  const { t } = useTranslation('livery');
  const { guardAction } = useFeatureGate('stable');
  const refresh = useRefresh();
  const shareDownload = useShareDownload();
  const isManager = useStable(contract.stableId)?.isManager;
  const isClient = useOwnClients().clients.some(
    ({ id }) => id === contract.clientId,
  );
  const isOnboarding = contract.status === 'onboarding';

  const guardNavigation = screen =>
    guardAction(() => navigation.navigate(screen, { contractId: contract.id }));

  const sharePdf = () =>
    shareDownload({
      path: `${liveryContractType.path}/${contract.id}/pdf`,
      filename: t('contract.filename', { name: contract.horseName }),
    });

  return (
    <Screen
      title={contract.horseName}
      subtitle={t('contract.subtitle', { name: contract.clientName })}
      onRefresh={refresh}
      actions={
        isManager && !isOnboarding ? (
          <IconButton
            icon={Pencil}
            label={t('contract.edit')}
            onPress={guardNavigation('LiveryContractForm')}
          />
        ) : null
      }
      footer={
        isManager && isOnboarding ? (
          <PillButton
            label={t('onboarding.resume')}
            onPress={guardNavigation('LiveryOnboarding')}
          />
        ) : (
          <PillButton
            icon={Share}
            label={t('contract.sharePdf')}
            isDisabled={isOnboarding}
            onPress={sharePdf}
          />
        )
      }
    >
      {isOnboarding ? (
        <Banner message={t('onboarding.unfinished')} />
      ) : (
        <ContractSummary contract={contract} />
      )}
      {contract.vaccinationCheck === 'outstanding' ? (
        <Banner tone="warning" message={t('vaccination.warning')} />
      ) : null}
      {isClient && contract.status !== 'ended' ? (
        <HorseConsentBanner contract={contract} />
      ) : null}
      <Section title={t('feedStock:plan.title')}>
        {isManager ? (
          <FeedPlanEditor recipient={toContractRecipient(contract)} />
        ) : (
          <FeedPlanRows recipientId={contract.id} />
        )}
      </Section>
      <TextCard title={t('contract.terms')} text={contract.terms} />
      {isManager ? <ContractManagerMenu contract={contract} /> : null}
    </Screen>
  );
};

export const LiveryContractScreen = ({ navigation, route }) => (
  <RecordLoader recordType={liveryContractType} id={route.params.contractId}>
    {contract => <LiveryContract contract={contract} navigation={navigation} />}
  </RecordLoader>
);
