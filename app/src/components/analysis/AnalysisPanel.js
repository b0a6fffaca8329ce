import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme.js';
import {
  ScrollArea,
  SegmentedControl,
  Stack,
  useBottomInset,
} from '../index.js';
import { AnalysisCharts } from './AnalysisCharts.js';
import { GaitBreakdown } from './GaitBreakdown.js';
import { GaitMapCard } from './GaitMapCard.js';
import { SplitsCard } from './SplitsCard.js';

const SECTIONS = ['charts', 'gaits', 'splits'];

/** Fills a screen that does not scroll. The map stays in view above the charts. */
export const AnalysisPanel = ({ analysis }) => {
  const { t } = useTranslation('analysis');
  const [section, setSection] = useState('charts');
  const [cursorS, setCursorS] = useState(null);
  const paddingBottom = useBottomInset() + spacing.lg;

  return (
    <Stack isFlexible>
      <GaitMapCard analysis={analysis} cursorS={cursorS} />
      <SegmentedControl
        label={t('title')}
        options={SECTIONS.map(value => ({
          value,
          label: t(`sections.${value}`),
        }))}
        value={section}
        onChange={setSection}
      />
      <ScrollArea
        key={section}
        isFullHeight
        contentStyle={[styles.content, { paddingBottom }]}
      >
        {section === 'charts' && (
          <AnalysisCharts
            analysis={analysis}
            cursorS={cursorS}
            onScrub={setCursorS}
          />
        )}
        {section === 'gaits' && <GaitBreakdown analysis={analysis} />}
        {section === 'splits' && <SplitsCard analysis={analysis} />}
      </ScrollArea>
    </Stack>
  );
};

const styles = StyleSheet.create({ content: { gap: spacing.md } });
