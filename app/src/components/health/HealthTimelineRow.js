import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCareDetails, formatCareName } from '../../utils/careText.js';
import { AgendaDay, AgendaRow, ListHeading, Stack } from '../index.js';

const TimelineRow = ({ record, heading }) => {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const photoCount = record.photoKeys.length;
  return (
    <Stack gap="sm">
      <ListHeading title={heading} />
      <AgendaDay date={record.date} hasMonth>
        <AgendaRow
          kind="care"
          title={formatCareName(record)}
          subtitle={formatCareDetails(record) || record.notes}
          badge={
            photoCount > 0
              ? t('timeline.photoCount', { count: photoCount })
              : undefined
          }
          onPress={() =>
            navigation.navigate('HealthRecord', { recordId: record.id })
          }
        />
      </AgendaDay>
    </Stack>
  );
};

export const HealthTimelineRow = memo(TimelineRow);
