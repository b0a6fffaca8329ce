import { SPLIT_M } from '@hoofspoor/shared/analysis/splits.js';
import { greatest, max } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { chartColors, colors } from '../../constants/theme.js';
import {
  formatMetres,
  formatSpeed,
  formatStopwatch,
} from '../../utils/format.js';
import { AppText, Card, ProgressBar, Row, Stack } from '../index.js';

const SplitRow = ({ split, maxSpeedKmh, isFastest }) => {
  const { t } = useTranslation('analysis');
  const label =
    split.distanceM === SPLIT_M
      ? t('splits.kilometre', { number: split.endM / SPLIT_M })
      : t('splits.remainder', { distance: formatMetres(split.distanceM) });

  return (
    <Stack gap="sm" testID="split-row">
      <Row align="baseline" isWrapping>
        <Stack isFlexible>
          <AppText variant="row">
            {isFastest ? t('splits.fastest', { label }) : label}
          </AppText>
        </Stack>
        <AppText variant="detail" tone="secondary">
          {formatSpeed(split.avgSpeedKmh)}
        </AppText>
        <AppText variant="row">{formatStopwatch(split.durationS)}</AppText>
      </Row>
      <ProgressBar
        progress={split.avgSpeedKmh / maxSpeedKmh}
        label={label}
        color={isFastest ? chartColors.speed : colors.accentOnDark}
      />
    </Stack>
  );
};

export const SplitsCard = ({ analysis: { splits } }) => {
  const { t } = useTranslation('analysis');
  const wholeSplits = splits.filter(({ distanceM }) => distanceM === SPLIT_M);
  const fastestSplit =
    wholeSplits.length > 1
      ? greatest(wholeSplits, split => split.avgSpeedKmh)
      : null;
  const maxSpeedKmh = max(splits, split => split.avgSpeedKmh);

  return (
    <Card title={t('splits.title')} gap="lg">
      {splits.map(split => (
        <SplitRow
          key={split.endM}
          split={split}
          maxSpeedKmh={maxSpeedKmh}
          isFastest={split === fastestSplit}
        />
      ))}
      <AppText variant="caption" tone="secondary">
        {t(splits.length > 0 ? 'splits.hint' : 'splits.empty')}
      </AppText>
    </Card>
  );
};
