import { useAsyncAction } from '../controls/useAsyncAction.js';
import { ListGroup } from '../display/ListGroup.js';
import { ListRow } from '../display/ListRow.js';
import { Sheet } from './Sheet.js';
import { SHEET_DISMISSAL_MS } from './useSheetPresentation.js';

export const OptionSheet = ({ options, onClose, ...sheetProps }) => {
  const { runAction } = useAsyncAction(onPress => onPress());

  // An option may present the camera or the share sheet, so it runs after dismissal.
  const selectOption = onPress => {
    onClose();
    setTimeout(() => runAction(onPress), SHEET_DISMISSAL_MS);
  };

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <ListGroup>
        {options
          .filter(Boolean)
          .map(({ label, onPress, ...rowProps }, index) => (
            <ListRow
              key={index}
              title={label}
              hasChevron={false}
              onPress={() => selectOption(onPress)}
              {...rowProps}
            />
          ))}
      </ListGroup>
    </Sheet>
  );
};
