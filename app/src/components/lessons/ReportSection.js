import { useTranslation } from 'react-i18next';
import { TextCard } from '../index.js';
import { HomeworkList } from './HomeworkList.js';

export const ReportSection = ({ report }) => {
  const { t } = useTranslation('lessons');
  return (
    <>
      <TextCard title={t('report.title')} text={report.summary} />
      {report.homework.length > 0 ? (
        <HomeworkList title={t('homework.title')} report={report} />
      ) : null}
    </>
  );
};
