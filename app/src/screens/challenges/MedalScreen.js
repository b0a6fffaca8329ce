import { medalType } from '@hoofspoor/shared/medals.js';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, PillButton } from '../../components/index.js';
import { MedalSummary } from '../../components/medals/MedalSummary.js';
import { RecordLoader } from '../../components/records/RecordLoader.js';
import { MedalPicture } from '../../components/sharePictures/MedalPicture.js';
import { SharePictureScreen } from '../../components/sharePictures/SharePictureScreen.js';
import { formatShortDate } from '../../utils/format.js';

const MedalDetail = ({ medal, navigation }) => {
  const { t } = useTranslation('challenges');
  const { width, height } = useWindowDimensions();
  return (
    <SharePictureScreen
      isDark
      style={styles.content}
      picture={<MedalPicture medal={medal} />}
      filename={`hoofspoor-${medal.level}-${medal.startDate}.png`}
      footer={
        <PillButton
          variant="secondary"
          icon={Users}
          label={t('medal.shareToGroups')}
          onPress={() =>
            navigation.navigate('ShareToGroups', { medalId: medal.id })
          }
        />
      }
    >
      <MedalSummary
        medal={medal}
        size={Math.min(0.88 * width, 0.36 * height)}
      />
      <AppText variant="detail" tone="secondary" isCentered>
        {t('medal.earnedOn', { date: formatShortDate(medal.earnedAt) })}
      </AppText>
    </SharePictureScreen>
  );
};

export const MedalScreen = ({ navigation, route }) => (
  <RecordLoader recordType={medalType} id={route.params.medalId} isDark>
    {medal => <MedalDetail medal={medal} navigation={navigation} />}
  </RecordLoader>
);

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
