import { healthRecordType } from '@hoofspoor/shared/health/records.js';
import { careAgendaSource } from '../../hooks/careAgendaSource.js';
import af from '../../i18n/af/health.json';
import en from '../../i18n/en/health.json';

export const healthFeature = {
  name: 'health',
  translations: { en, af },
  recordTypes: [healthRecordType],
  extensions: { 'dashboard.agenda': [careAgendaSource] },
};
