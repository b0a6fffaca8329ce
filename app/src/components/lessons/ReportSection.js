import { useTranslation } from 'react-i18next';
import { AppText, Card } from '../index.js';
import { HomeworkList } from './HomeworkList.js';

export const ReportSection = ({ report }) => {
  const { t } = useTranslation('lessons');
  return (
    <>
      <Card title={t('report.title')}>
        <AppText selectable>{report.summary}</AppText>
      </Card>
      {report.homework.length > 0 ? (
        <HomeworkList title={t('homework.title')} report={report} />
      ) : null}
    </>
  );
};
