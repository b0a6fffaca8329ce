import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, kindColors, radii, spacing } from '../../constants/theme.js';
import { HorseAvatar } from '../horses/HorseAvatar.js';
import { AppText, Row, Touchable } from '../index.js';

const MAX_MARKS_PER_DAY = 4;

export const WeekGridRow = ({ horse, dates, items, isSelected, onPress }) => {
  const { t } = useTranslation('dashboard');
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t('horseRow', { name: horse.name, count: items.length })}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Row style={styles.heading}>
        <HorseAvatar horse={horse} size={24} />
        <AppText
          variant="row"
          tone={isSelected ? 'accent' : 'primary'}
          numberOfLines={1}
          style={styles.name}
        >
          {horse.name}
        </AppText>
      </Row>
      <View style={styles.days}>
        {dates.map(date => (
          <View
            key={date}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            {items
              .filter(item => item.date === date)
              .slice(0, MAX_MARKS_PER_DAY)
              .map(item => (
                <View
                  key={item.id}
                  style={[
                    styles.mark,
                    { backgroundColor: kindColors[item.kind] },
                  ]}
                />
              ))}
          </View>
        ))}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
  },
  selectedRow: { backgroundColor: colors.accentTint },
  heading: { paddingHorizontal: spacing.xs },
  name: { flex: 1 },
  days: { flexDirection: 'row' },
  day: {
    flex: 1,
    height: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginHorizontal: 2,
    paddingHorizontal: 6,
    borderRadius: radii.row,
    backgroundColor: colors.page,
  },
  selectedDay: { backgroundColor: colors.card },
  mark: { flex: 1, height: 8, borderRadius: radii.pill },
});
