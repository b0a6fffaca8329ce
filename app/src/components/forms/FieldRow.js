import { Children } from 'react';
import { useWindowDimensions } from 'react-native';
import { Row } from '../layout/Row.js';
import { Stack } from '../layout/Stack.js';

const MIN_FIELD_WIDTH = 136;

/** Places fields side by side, and stacks them when large text leaves too little width. */
export const FieldRow = ({ children }) => {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="md" align="flex-start" isWrapping>
      {Children.toArray(children).map(child => (
        <Stack
          key={child.key}
          isFlexible
          style={{ minWidth: MIN_FIELD_WIDTH * fontScale }}
        >
          {child}
        </Stack>
      ))}
    </Row>
  );
};
