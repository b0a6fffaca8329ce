import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesSearch } from '../../utils/search.js';
import { CheckRow } from '../controls/CheckRow.js';
import { PillButton } from '../controls/PillButton.js';
import { SearchInput } from '../controls/SearchInput.js';
import { ListGroup } from '../display/ListGroup.js';
import { Sheet } from '../feedback/Sheet.js';
import { AppText } from '../layout/AppText.js';

const MIN_SEARCHABLE_OPTION_COUNT = 9;

export const SelectSheet = ({
  title,
  options,
  selectedValues,
  isMultiple,
  emptyMessage,
  onToggle,
  onChange,
  onClose,
}) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const matches = options.filter(option =>
    matchesSearch(`${option.label} ${option.subtitle ?? ''}`, query),
  );
  const matchingValues = matches.map(option => option.value);

  const selectAllMatches = isSelected => {
    const otherValues = selectedValues.filter(
      value => !matchingValues.includes(value),
    );
    onChange(isSelected ? [...otherValues, ...matchingValues] : otherValues);
  };

  return (
    <Sheet
      title={title}
      onClose={onClose}
      isFullHeight={isSearchable}
      toolbar={
        isSearchable && <SearchInput value={query} onChange={setQuery} />
      }
      footer={
        isMultiple && (
          <PillButton
            label={t('actions.done')}
            variant="dark"
            onPress={onClose}
          />
        )
      }
    >
      {matches.length === 0 && (
        <AppText tone="secondary">
          {query ? t('form.noMatches') : (emptyMessage ?? t('form.noOptions'))}
        </AppText>
      )}
      <ListGroup>
        {isMultiple && matches.length > 1 && (
          <CheckRow
            title={t('actions.selectAll')}
            isChecked={matchingValues.every(value =>
              selectedValues.includes(value),
            )}
            onChange={selectAllMatches}
          />
        )}
        {matches.map(option => (
          <CheckRow
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            title={option.label}
            subtitle={option.subtitle}
            leading={option.leading}
            isChecked={selectedValues.includes(option.value)}
            onChange={() => onToggle(option.value)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
};
