import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme.js';
import { Touchable } from '../controls/Touchable.js';
import { Row } from '../layout/Row.js';

/** A list row's layout. `trailing` is outside the pressable area, so it may be a control. */
export const RowFrame = ({
  onPress,
  trailing,
  style,
  testID,
  children,
  ...touchableProps
}) => {
  const bodyStyle = [styles.body, trailing && styles.bodyBeforeTrailing];
  return (
    <Row gap="none" style={style}>
      {onPress ? (
        <Touchable
          onPress={onPress}
          style={bodyStyle}
          testID={testID}
          {...touchableProps}
        >
          {children}
        </Touchable>
      ) : (
        <View style={bodyStyle} testID={testID}>
          {children}
        </View>
      )}
      {trailing ? (
        <Row gap="xs" style={styles.trailing}>
          {trailing}
        </Row>
      ) : null}
    </Row>
  );
};

const styles = StyleSheet.create({
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  bodyBeforeTrailing: { paddingRight: spacing.sm },
  trailing: { paddingRight: spacing.md },
});
