import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme.js';
import { AppText } from '../layout/AppText.js';
import { Row } from '../layout/Row.js';
import { Stack } from '../layout/Stack.js';
import { useSurface } from '../layout/Surface.js';

export const ChartFrame = ({
  title,
  summary,
  isEmpty,
  emptyMessage,
  style,
  testID,
  children,
}) => {
  const { t } = useTranslation();
  const surface = useSurface();
  return (
    <Stack gap="sm" style={style} testID={testID}>
      {title || summary ? (
        <Row justify="space-between" align="baseline" isWrapping>
          {title ? (
            <AppText variant="cardTitle" isHeading>
              {title}
            </AppText>
          ) : null}
          {summary ? (
            <AppText variant="detail" tone="secondary">
              {summary}
            </AppText>
          ) : null}
        </Row>
      ) : null}
      {isEmpty ? (
        <View style={[styles.empty, { borderColor: surface.outline }]}>
          <AppText tone="secondary" isCentered>
            {emptyMessage ?? t('labels.noChartData')}
          </AppText>
        </View>
      ) : (
        children
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  empty: {
    marginTop: spacing.xs,
    padding: spacing.xl,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
