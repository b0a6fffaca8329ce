import { useTranslation } from 'react-i18next';
import { colors, sizes } from '../../constants/theme.js';
import { getAgeYears } from '../../utils/horseDetails.js';
import { Card, FigureRow, HorseIcon, Row, Stack } from '../index.js';

export const HorseSummaryCard = ({ horse }) => {
  const { t } = useTranslation('horses');
  const ageYears = horse.birthDate ? getAgeYears(horse.birthDate) : null;
  const figures = [
    { label: t('fields.sex'), value: t(`sexes.${horse.sex}`) },
    ageYears !== null && {
      label: t('age'),
      value: String(ageYears),
      unit: t('yearUnit', { count: ageYears }),
    },
    horse.heightHands !== null && {
      label: t('fields.heightHands'),
      value: horse.heightHands.toFixed(1),
      unit: t('units.hh'),
    },
  ];
  return (
    <Card isDark>
      <Row gap="lg">
        {horse.photoKeys.length === 0 ? (
          <HorseIcon
            size={sizes.target}
            strokeWidth={1.5}
            color={colors.accentOnDark}
          />
        ) : null}
        <Stack isFlexible>
          <FigureRow figures={figures} />
        </Stack>
      </Row>
    </Card>
  );
};
