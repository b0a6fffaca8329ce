import { buildArenaPlan } from '@hoofspoor/shared/exercises/arenaPlan.js';
import { useTranslation } from 'react-i18next';
import { AppText, Card } from '../index.js';
import { ArenaDiagram } from './ArenaDiagram.js';
import { SpacingDiagram } from './SpacingDiagram.js';

const preventUnitBreaks = text => text.replace(/(\d) (c?m)\b/g, '$1\u00a0$2');

const LayoutDiagrams = ({ layout }) => {
  const { t } = useTranslation('exercises');
  const plan = buildArenaPlan(layout);
  const caption = t('diagram.arena', {
    width: plan.widthM,
    length: plan.lengthM,
  });
  return (
    <>
      <ArenaDiagram plan={plan} label={caption} />
      {layout.sequence ? <SpacingDiagram layout={layout} /> : null}
      <AppText
        variant="detail"
        tone="secondary"
      >{`${caption}. ${t('distanceAdvice')}`}</AppText>
    </>
  );
};

export const SetupCard = ({ exercise: { setup, layout } }) => {
  const { t } = useTranslation('exercises');
  return (
    <Card title={t('setup')}>
      <AppText>{preventUnitBreaks(setup)}</AppText>
      {layout ? <LayoutDiagrams layout={layout} /> : null}
    </Card>
  );
};
