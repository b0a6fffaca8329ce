import { getLocalToday } from '@hoofspoor/shared/dates.js';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme.js';
import {
  formatDayNumber,
  formatMonth,
  formatRelativeDay,
  formatWeekday,
} from '../../utils/format.js';
import { AppText } from '../layout/AppText.js';
import { Row } from '../layout/Row.js';
import { Stack } from '../layout/Stack.js';

export const AgendaDay = ({ date, hasMonth = false, children }) => {
  const isToday = date === getLocalToday();
  const labelTone = isToday ? 'accent' : 'secondary';
  return (
    <Row align="flex-start">
      <View
        accessible
        role="heading"
        aria-level={2}
        aria-label={formatRelativeDay(date)}
        style={styles.date}
      >
        <AppText variant="heading" tone={isToday ? 'accent' : 'primary'}>
          {formatDayNumber(date)}
        </AppText>
        <AppText variant="label" tone={labelTone}>
          {hasMonth
            ? formatMonth(date, { isShort: true })
            : formatWeekday(date)}
        </AppText>
      </View>
      <Stack gap="sm" isFlexible>
        {children}
      </Stack>
    </Row>
  );
};

const styles = StyleSheet.create({
  date: {
    minWidth: sizes.target,
    alignItems: 'center',
    paddingTop: spacing.xs,
  },
});
