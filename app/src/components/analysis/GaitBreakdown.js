import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { gaitColors } from '../../constants/theme.js';
import {
  formatGait,
  formatStride,
  formatTempo,
} from '../../utils/analysisText.js';
import { formatShortDistance, formatStopwatch } from '../../utils/format.js';
import {
  AppText,
  Card,
  DetailRow,
  TintedIcon,
  Row,
  Stack,
  ProportionBars,
} from '../index.js';

const buildGaitBar = ({ gait, durationS, distanceM }, rideDurationS) => {
  const share = `${Math.round((100 * durationS) / rideDurationS)}%`;
  return {
    label: formatGait(gait),
    color: gaitColors[gait],
    amount: durationS,
    value: formatStopwatch(durationS),
    detail:
      gait === 'halt' ? share : `${formatShortDistance(distanceM)} · ${share}`,
  };
};

const TransitionRow = ({ transition: { from, to, count, isUpward } }) => {
  const { t } = useTranslation('analysis');
  return (
    <Row gap="md" accessible testID="transition-row">
      <TintedIcon
        icon={isUpward ? ArrowUpRight : ArrowDownRight}
        tone={isUpward ? 'success' : 'neutral'}
        size={32}
      />
      <Stack isFlexible>
        <AppText>
          {t('transitions.pair', {
            from: formatGait(from),
            to: formatGait(to).toLowerCase(),
          })}
        </AppText>
      </Stack>
      <AppText variant="bodyStrong">{count}</AppText>
    </Row>
  );
};

export const GaitBreakdown = ({
  analysis: { gaitTotals, transitions, summary },
}) => {
  const { t } = useTranslation('analysis');
  const rhythms = gaitTotals.filter(
    ({ stridesPerMin }) => stridesPerMin !== null,
  );

  return (
    <>
      <Card title={t('zones.title')} gap="lg">
        <ProportionBars
          testID="gait-zones"
          items={gaitTotals.map(total =>
            buildGaitBar(total, summary.durationS),
          )}
        />
        <AppText variant="caption" tone="secondary">
          {t('zones.hint')}
        </AppText>
      </Card>
      <Card title={t('rhythm.title')}>
        {rhythms.map(({ gait, stridesPerMin, strideM }) => (
          <DetailRow
            key={gait}
            label={formatGait(gait)}
            value={`${formatTempo(stridesPerMin)} · ${formatStride(strideM)}`}
          />
        ))}
        {rhythms.length === 0 && (
          <AppText tone="secondary">{t('rhythm.empty')}</AppText>
        )}
      </Card>
      <Card title={t('transitionCount', { count: summary.gaitChanges })}>
        {transitions.map(transition => (
          <TransitionRow
            key={`${transition.from}-${transition.to}`}
            transition={transition}
          />
        ))}
        {transitions.length === 0 && (
          <AppText tone="secondary">{t('transitions.empty')}</AppText>
        )}
      </Card>
    </>
  );
};
