import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '../../constants/theme.js';
import { AppText, Card, HoofprintMark } from '../index.js';

// The card takes the height that the sign-in form leaves free.
const FORM_HEIGHT = 520;
const MAX_CARD_HEIGHT = 340;

// A track that crosses the card and ends in the top right corner.
const TRACK_MARKS = [
  { right: 262, top: 176 },
  { right: 226, top: 96 },
  { right: 144, top: 112 },
  { right: 108, top: 32 },
];

export const WelcomeCard = () => {
  const { t } = useTranslation('accounts');
  const { height } = useWindowDimensions();
  const minHeight = Math.min(height - FORM_HEIGHT, MAX_CARD_HEIGHT);

  return (
    <Card isDark isHero gap="xs" style={[styles.card, { minHeight }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {TRACK_MARKS.map(position => (
          <View key={position.right} style={[styles.mark, position]}>
            <HoofprintMark size={56} color={colors.darkRaised} />
          </View>
        ))}
        <View style={[styles.mark, styles.leadingMark]}>
          <HoofprintMark size={64} color={colors.white} />
        </View>
      </View>
      <AppText variant="title" isHeading>
        {t('appName')}
      </AppText>
      <AppText tone="secondary">{t('tagline')}</AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { justifyContent: 'flex-end' },
  mark: { position: 'absolute', transform: [{ rotate: '60deg' }] },
  leadingMark: { right: 24, top: 24 },
});
