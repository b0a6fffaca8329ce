import { useFormState } from 'react-hook-form';
import { i18n } from '../../i18n/i18n.js';
import { confirmAction } from '../feedback/overlayStore.js';

const hasDirtyLeaf = node =>
  node === true || Object.values(node ?? {}).some(hasDirtyLeaf);

// `isDirty` is also true for an untouched field that has no default value.
export const useHasUnsavedChanges = form =>
  hasDirtyLeaf(useFormState({ control: form.control }).dirtyFields);

export const confirmDiscard = () =>
  confirmAction({
    title: i18n.t('form.discardTitle'),
    message: i18n.t('form.discardMessage'),
    confirmLabel: i18n.t('actions.discard'),
    cancelLabel: i18n.t('form.keepEditing'),
    isDestructive: true,
  });
