import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { sizes, toneColors } from '../../constants/theme.js';
import { AppText, Card, TintedIcon, Row, Stack } from '../index.js';
import { PackingProgress } from './PackingProgress.js';

export const PackingListCard = ({ outing }) => {
  const { t } = useTranslation('outings');
  const navigation = useNavigation();
  return (
    <Card
      onPress={() =>
        navigation.navigate('PackingList', { outingId: outing.id })
      }
    >
      <Row gap="md">
        <TintedIcon icon={ListChecks} />
        <Stack gap="xxs" isFlexible>
          <AppText variant="bodyStrong">{t('packing.title')}</AppText>
          <PackingProgress outing={outing} />
        </Stack>
        <ChevronRight size={sizes.icon} color={toneColors.neutral} />
      </Row>
    </Card>
  );
};
