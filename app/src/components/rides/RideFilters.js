import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatDateRange } from '../../utils/format.js';
import { HorseFilter } from '../horses/HorseFilter.js';
import { Chip, FilterChips } from '../index.js';
import { DateRangeSheet } from './DateRangeSheet.js';

const formatRangeLabel = (t, { firstDate, lastDate }) => {
  if (firstDate && lastDate) {
    return formatDateRange(firstDate, lastDate);
  }
  if (firstDate) {
    return t('filters.fromDate', { date: formatDate(firstDate) });
  }
  return lastDate
    ? t('filters.untilDate', { date: formatDate(lastDate) })
    : t('filters.dates');
};

export const RideFilters = ({ filter, onChange }) => {
  const { t } = useTranslation('rides');
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const updateFilter = changes => onChange({ ...filter, ...changes });

  return (
    <>
      <HorseFilter
        value={filter.horseId}
        onChange={horseId => updateFilter({ horseId })}
      />
      <FilterChips
        label={t('filters.kind')}
        options={[
          { value: false, label: t('labels.all') },
          { value: true, label: t('filters.lessons') },
        ]}
        value={filter.isLessonOnly}
        onChange={isLessonOnly => updateFilter({ isLessonOnly })}
      >
        <Chip
          icon={CalendarDays}
          label={formatRangeLabel(t, filter)}
          isSelected={Boolean(filter.firstDate || filter.lastDate)}
          onPress={() => setIsChoosingDates(true)}
        />
      </FilterChips>
      <DateRangeSheet
        isOpen={isChoosingDates}
        onClose={() => setIsChoosingDates(false)}
        firstDate={filter.firstDate}
        lastDate={filter.lastDate}
        onChange={updateFilter}
      />
    </>
  );
};
