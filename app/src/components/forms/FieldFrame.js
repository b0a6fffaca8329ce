import { useCallback, useContext } from 'react';
import { get, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fonts, spacing } from '../../constants/theme.js';
import { translateError } from '../../i18n/i18n.js';
import { AppText } from '../layout/AppText.js';
import { Row } from '../layout/Row.js';
import { FieldViewsContext } from './Form.js';
import { listErrors } from './formErrors.js';

/** The label, hint and error around the input of the field `name`. */
export const FieldFrame = ({
  name,
  label,
  hint,
  isOptional = false,
  style,
  children,
}) => {
  const { t } = useTranslation();
  const fieldViews = useContext(FieldViewsContext);
  const { errors } = useFormState({ name });
  const [error] = listErrors(get(errors, name));

  const registerView = useCallback(
    view => {
      if (view) {
        fieldViews.set(name, view);
      } else {
        fieldViews.delete(name);
      }
    },
    [fieldViews, name],
  );

  return (
    <View ref={registerView} collapsable={false} style={[styles.frame, style]}>
      {label ? (
        <Row justify="space-between" style={styles.inset}>
          <AppText variant="label" tone="secondary" style={styles.label}>
            {label}
          </AppText>
          {isOptional && (
            <AppText variant="caption" tone="secondary">
              {t('labels.optional')}
            </AppText>
          )}
        </Row>
      ) : null}
      {children}
      {error ? (
        <AppText
          role="alert"
          variant="detail"
          tone="danger"
          style={[styles.inset, styles.error]}
        >
          {translateError(error.code)}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="detail" tone="secondary" style={styles.inset}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { gap: spacing.sm },
  inset: { marginHorizontal: spacing.xs },
  label: { flexShrink: 1 },
  error: { fontFamily: fonts.medium },
});
