import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing } from '../../constants/theme.js';
import { AppText, Card, HoofprintMark, Row, Stack } from '../index.js';

// On a shorter phone the track would push the form out of view.
const MIN_WINDOW_HEIGHT_FOR_TRACK = 760;

const TRACK_MARKS = [
  { left: '0%', top: 80, opacity: 0.14 },
  { left: '23%', top: 108, opacity: 0.24 },
  { left: '39%', top: 40, opacity: 0.4 },
  { left: '62%', top: 68, opacity: 0.65 },
  { left: '78%', top: 0, opacity: 1 },
];

export const WelcomeCard = () => {
  const { t } = useTranslation('accounts');
  const { height } = useWindowDimensions();

  return (
    <Card isDark isHero style={styles.card}>
      {height >= MIN_WINDOW_HEIGHT_FOR_TRACK && (
        <View aria-hidden style={styles.track}>
          {TRACK_MARKS.map(markStyle => (
            <View key={markStyle.left} style={[styles.mark, markStyle]}>
              <HoofprintMark size={52} color={colors.accentOnDark} />
            </View>
          ))}
        </View>
      )}
      <Row gap="md">
        <Stack gap="xs" isFlexible>
          <AppText variant="title" isHeading>
            {t('appName')}
          </AppText>
          <AppText tone="secondary">{t('tagline')}</AppText>
        </Stack>
        <HoofprintMark color={colors.white} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
  track: { height: 176 },
  mark: { position: 'absolute', transform: [{ rotate: '72deg' }] },
});
