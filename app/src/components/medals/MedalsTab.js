import { MEDAL_LEVELS, medalType } from '@hoofspoor/shared/medals.js';
import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme.js';
import {
  usePagedRecords,
  useRecordCount,
} from '../../hooks/data/useRecords.js';
import { formatChallengeTitle } from '../../utils/challengeText.js';
import { formatDate } from '../../utils/format.js';
import {
  AppText,
  Card,
  EmptyState,
  Figure,
  ListScreen,
  Row,
} from '../index.js';
import { MedalIcon } from './MedalIcon.js';

const COLUMN_COUNT = 3;

const LevelCount = ({ level }) => {
  const { t } = useTranslation('challenges');
  const medalCount = useRecordCount(medalType, {
    index: 'byLevel',
    prefix: [level],
  });
  return (
    <Figure
      isCentered
      size="small"
      label={t(`levels.${level}`)}
      value={medalCount}
    />
  );
};

const MedalCard = ({ medal }) => {
  const { t } = useTranslation('challenges');
  const navigation = useNavigation();
  return (
    <View style={styles.cell}>
      <Card
        isPadded={false}
        gap="xxs"
        style={styles.card}
        onPress={() => navigation.navigate('Medal', { medalId: medal.id })}
      >
        <MedalIcon level={medal.level} size={68} />
        <AppText variant="row" style={styles.level}>
          {t(`levels.${medal.level}`)}
        </AppText>
        <AppText variant="caption" isCentered numberOfLines={2}>
          {formatChallengeTitle(medal)}
        </AppText>
        <AppText variant="caption" tone="secondary" isCentered>
          {formatDate(medal.earnedAt)}
        </AppText>
      </Card>
    </View>
  );
};

const renderMedal = ({ item }) => <MedalCard medal={item} />;

export const MedalsTab = ({ screenProps, onOpenChallenges }) => {
  const { t } = useTranslation('challenges');
  const { records, isLoading, loadMore } = usePagedRecords(medalType, {
    index: 'byEarnedAt',
    isDescending: true,
  });

  return (
    <ListScreen
      {...screenProps}
      data={records}
      renderItem={renderMedal}
      numColumns={COLUMN_COUNT}
      columnWrapperStyle={styles.row}
      isLoading={isLoading}
      onEndReached={loadMore}
      header={
        records.length > 0 && (
          <Card isDark>
            <Row justify="space-around" isWrapping>
              {MEDAL_LEVELS.map(level => (
                <LevelCount key={level} level={level} />
              ))}
            </Row>
          </Card>
        )
      }
      emptyState={
        <EmptyState
          icon={Award}
          title={t('cabinet.emptyTitle')}
          message={t('cabinet.emptyMessage')}
          actionLabel={t('cabinet.emptyAction')}
          onAction={onOpenChallenges}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.xs },
  cell: { width: `${100 / COLUMN_COUNT}%`, paddingHorizontal: spacing.xs },
  level: { marginTop: spacing.xs },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
