import { getLocalToday, listDates } from '@hoofspoor/shared/dates.js';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme.js';
import {
  formatDayNumber,
  formatShortDate,
  formatWeekday,
} from '../../utils/format.js';
import { Touchable } from '../controls/Touchable.js';
import { ColorDot } from '../display/ColorDot.js';
import { AppText } from '../layout/AppText.js';
import { Row } from '../layout/Row.js';
import { useSurface } from '../layout/Surface.js';

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 6;
const MAX_FONT_SCALE = 1.3;

const DayCell = ({ date, dotColors = [], isSelected, isToday, onSelect }) => {
  const surface = useSurface();
  const todayTone = isToday ? 'accent' : undefined;
  const tone = isSelected ? 'inverse' : todayTone;
  const Cell = onSelect ? Touchable : View;
  const selectionProps = onSelect && {
    role: 'radio',
    'aria-label': formatShortDate(date),
    'aria-checked': isSelected,
    onPress: () => onSelect(date),
  };

  return (
    <Cell
      style={[
        styles.cell,
        isToday && { borderColor: surface.text.accent },
        isSelected && {
          backgroundColor: surface.text.primary,
          borderColor: surface.text.primary,
        },
      ]}
      {...selectionProps}
    >
      <AppText
        variant="caption"
        tone={tone ?? 'secondary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatWeekday(date)}
      </AppText>
      <AppText
        variant="cardTitle"
        tone={tone}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDayNumber(date)}
      </AppText>
      <Row gap="xxs" style={styles.dots}>
        {[...new Set(dotColors)].slice(0, MAX_DOT_COUNT).map(color => (
          <ColorDot
            key={color}
            color={isSelected ? surface.text.inverse : color}
            size={DOT_SIZE}
          />
        ))}
      </Row>
    </Cell>
  );
};

export const WeekdaySelector = ({
  weekStart,
  selectedDate,
  onSelect,
  dotsByDate = {},
}) => {
  const today = getLocalToday();
  return (
    <Row gap="xxs" role={onSelect ? 'radiogroup' : undefined}>
      {listDates(weekStart, 7).map(date => (
        <DayCell
          key={date}
          date={date}
          dotColors={dotsByDate[date]}
          isSelected={date === selectedDate}
          isToday={date === today}
          onSelect={onSelect}
        />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  dots: { height: DOT_SIZE },
});
