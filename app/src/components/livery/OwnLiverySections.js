import { getContractStatus } from '@hoofspoor/shared/livery.js';
import { useTranslation } from 'react-i18next';
import { useClientContracts } from '../../hooks/stable/useLivery.js';
import { useSastToday } from '../../hooks/useToday.js';
import { ExtensionSlot } from '../extensions/ExtensionSlot.js';
import { FeedPlanRows } from '../feedStock/FeedPlanRows.js';
import { AppText, ListGroup, Section } from '../index.js';
import { ContractRow } from './ContractRow.js';
import { HorseConsentBanner } from './HorseConsentBanner.js';

/** What a linked `client` sees of their own livery: contracts, feed plans and invoices. */
export const OwnLiverySections = ({ client }) => {
  const { t } = useTranslation('livery');
  const today = useSastToday();
  const contracts = useClientContracts(client.id);
  const currentContracts = contracts.filter(
    contract => getContractStatus(contract, today) !== 'ended',
  );

  return (
    <>
      <Section title={t('myYard.contracts', { count: contracts.length })}>
        <ListGroup>
          {contracts.map(contract => (
            <ContractRow key={contract.id} contract={contract} />
          ))}
        </ListGroup>
        {contracts.length === 0 ? (
          <AppText tone="secondary">{t('myYard.noContracts')}</AppText>
        ) : null}
        {currentContracts
          .filter(contract => contract.isYardProfile)
          .map(contract => (
            <HorseConsentBanner key={contract.id} contract={contract} />
          ))}
      </Section>
      <ExtensionSlot slot="myYard.sections" client={client} />
      {currentContracts.map(({ id, horseName }) => (
        <Section key={id} title={t('myYard.feedPlan', { name: horseName })}>
          <FeedPlanRows recipientId={id} />
        </Section>
      ))}
    </>
  );
};
