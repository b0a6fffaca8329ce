import { liveryContractType } from '@hoofspoor/shared/livery.js';
import { CareAndContractSteps } from '../../components/livery/CareAndContractSteps.js';
import { ClientAndHorseSteps } from '../../components/livery/ClientAndHorseSteps.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';

/** Params: `stableId` and an optional `clientId` to start, or `contractId` to resume. */
export const LiveryOnboardingScreen = ({ navigation, route }) => {
  const { stableId, clientId, contractId } = route.params;
  return (
    <RecordLoader recordType={liveryContractType} id={contractId}>
      {contract =>
        contract ? (
          <CareAndContractSteps
            contract={contract}
            onActivated={() =>
              navigation.popTo('LiveryContract', { contractId })
            }
          />
        ) : (
          <ClientAndHorseSteps
            stableId={stableId}
            clientId={clientId}
            onStarted={({ id }) => navigation.setParams({ contractId: id })}
          />
        )
      }
    </RecordLoader>
  );
};
