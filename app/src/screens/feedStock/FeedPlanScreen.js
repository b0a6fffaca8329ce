import { useTranslation } from 'react-i18next';
import { FeedPlanEditor } from '../../components/feedStock/FeedPlanEditor.js';
import { Screen } from '../../components/index.js';

export const FeedPlanScreen = ({ route }) => {
  const { t } = useTranslation('feedStock');
  const { recipient } = route.params;
  return (
    <Screen title={recipient.horseName} subtitle={t('plan.title')}>
      <FeedPlanEditor recipient={recipient} />
    </Screen>
  );
};
