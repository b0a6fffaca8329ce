import { useTranslation } from 'react-i18next';
import { AppText, Card, Screen } from '../../components/index.js';

const TOPICS = [
  'collected',
  'location',
  'visibility',
  'providers',
  'retention',
  'rights',
];

export const PrivacyScreen = () => {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('privacy.title')}>
      {TOPICS.map(topic => (
        <Card key={topic} title={t(`privacy.${topic}.title`)} gap="sm">
          <AppText>{t(`privacy.${topic}.body`)}</AppText>
        </Card>
      ))}
    </Screen>
  );
};
