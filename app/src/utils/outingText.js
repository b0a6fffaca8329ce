import { i18n } from '../i18n/i18n.js';

export const formatOutingType = ({ type }) => i18n.t(`outings:types.${type}`);

export const formatPackingItem = ({ templateKey, label }) =>
  templateKey ? i18n.t(`outings:items.${templateKey}`) : label;
