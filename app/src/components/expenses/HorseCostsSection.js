import { formatRand } from '@hoofspoor/shared/money.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  DetailRow,
  Divider,
  ListRow,
  PagedListGroup,
  Section,
  Sheet,
} from '../index.js';

const HorseCostSheet = ({ horse, onClose }) => {
  const { t } = useTranslation('expenses');
  const { directCents, sharedCents, costCents, incomeCents } = horse;
  return (
    <Sheet title={horse.name} onClose={onClose}>
      <DetailRow label={t('analysis.income')} value={formatRand(incomeCents)} />
      <DetailRow label={t('horse.direct')} value={formatRand(directCents)} />
      <DetailRow label={t('horse.shared')} value={formatRand(sharedCents)} />
      <Divider />
      <DetailRow
        isStrong
        label={t('analysis.result')}
        value={formatRand(incomeCents - costCents)}
        tone={incomeCents < costCents ? 'danger' : 'primary'}
      />
    </Sheet>
  );
};

export const HorseCostsSection = ({ horseTotals }) => {
  const { t } = useTranslation('expenses');
  const [selectedId, setSelectedId] = useState(null);
  const selectedHorse = horseTotals.find(({ id }) => id === selectedId);

  if (horseTotals.length === 0) {
    return null;
  }
  return (
    <Section title={t('horse.title')}>
      <AppText variant="detail" tone="secondary">
        {t('horse.hint')}
      </AppText>
      <PagedListGroup
        items={horseTotals}
        renderItem={({ id, name, costCents, incomeCents }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={t('horse.billed', { amount: formatRand(incomeCents) })}
            value={formatRand(costCents)}
            onPress={() => setSelectedId(id)}
          />
        )}
      />
      {selectedHorse ? (
        <HorseCostSheet
          horse={selectedHorse}
          onClose={() => setSelectedId(null)}
        />
      ) : null}
    </Section>
  );
};
