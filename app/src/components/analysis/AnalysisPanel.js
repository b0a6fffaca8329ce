import { least } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { ScrollArea, SegmentedControl, Stack } from '../index.js';
import { AnalysisCharts } from './AnalysisCharts.js';
import { GaitBreakdown } from './GaitBreakdown.js';
import { GaitMapCard } from './GaitMapCard.js';
import { SplitsCard } from './SplitsCard.js';

const SECTIONS = ['charts', 'gaits', 'splits'];

/** Fills a screen that does not scroll. The map stays in view above the charts. */
export const AnalysisPanel = ({ analysis }) => {
  const { t } = useTranslation('analysis');
  const [section, setSection] = useState('charts');
  const [scrub, setScrub] = useState(null);
  const cursorPoint =
    scrub &&
    least(analysis.series, point => Math.abs(point.elapsedS - scrub.targetS));

  return (
    <Stack isFlexible>
      <GaitMapCard
        gaitLines={analysis.gaitLines}
        cursorPoint={cursorPoint ?? analysis.series[0]}
      />
      <SegmentedControl
        label={t('title')}
        options={SECTIONS.map(value => ({
          value,
          label: t(`sections.${value}`),
        }))}
        value={section}
        onChange={setSection}
      />
      <ScrollArea key={section} isFullHeight contentStyle={styles.content}>
        {section === 'charts' && (
          <AnalysisCharts
            analysis={analysis}
            cursorS={cursorPoint?.elapsedS ?? null}
            scrubbedTitle={scrub?.chartTitle}
            onScrub={setScrub}
          />
        )}
        {section === 'gaits' && <GaitBreakdown analysis={analysis} />}
        {section === 'splits' && <SplitsCard analysis={analysis} />}
      </ScrollArea>
    </Stack>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: spacing.lg },
});
