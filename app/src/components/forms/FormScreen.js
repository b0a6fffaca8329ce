import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { PillButton } from '../controls/PillButton.js';
import { Screen } from '../layout/Screen.js';
import { Form } from './Form.js';
import { SubmitButton } from './SubmitButton.js';
import { confirmDiscard, useHasUnsavedChanges } from './unsavedChanges.js';

/** `hasOtherChanges` marks unsaved input outside `form`, such as in another step. */
export const FormScreen = ({
  form,
  submitLabel,
  onSubmit,
  onDelete,
  deleteLabel,
  shouldConfirmDiscard = true,
  hasOtherChanges = false,
  footer,
  children,
  ...screenProps
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnsavedChanges = useHasUnsavedChanges(form) || hasOtherChanges;

  usePreventRemove(
    shouldConfirmDiscard && hasUnsavedChanges,
    async ({ data }) => {
      if (form.isCommitting() || (await confirmDiscard())) {
        navigation.dispatch(data.action);
      }
    },
  );

  return (
    <Screen
      footer={
        <>
          <SubmitButton
            form={form}
            label={submitLabel}

            onPress={onSubmit}
          />
          {footer}
        </>
      }
      {...screenProps}
    >
      <Form form={form}>{children}</Form>
      {onDelete ? (
        <PillButton
          label={deleteLabel ?? t('actions.delete')}
          variant="danger"
          icon={Trash2}
          onPress={() => form.runCommit(onDelete)}
          style={styles.deleteButton}
        />
      ) : null}
    </Screen>
  );
};

const styles = StyleSheet.create({ deleteButton: { marginTop: spacing.sm } });
