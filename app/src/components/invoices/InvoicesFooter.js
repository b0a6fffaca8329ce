import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFeatureGate } from '../../hooks/plans/useFeatureGate.js';
import { PillButton, Row } from '../index.js';

export const InvoicesFooter = ({ stable }) => {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const { guardAction } = useFeatureGate('stable');
  const params = { stableId: stable.id };
  return (
    <Row>
      <PillButton
        isFlexible
        variant="secondary"
        label={t('extras.add')}
        onPress={guardAction(() => navigation.navigate('ExtraForm', params))}
      />
      <PillButton
        isFlexible
        label={t('form.newTitle')}
        onPress={guardAction(() => navigation.navigate('InvoiceForm', params))}
      />
    </Row>
  );
};
