import { HorizontalScroller } from '../layout/HorizontalScroller.js';
import { Row } from '../layout/Row.js';
import { Chip } from './Chip.js';

export const FilterChips = ({ options, value, onChange, label, children }) => (
  <HorizontalScroller>
    <Row role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          color={option.color}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
    {children}
  </HorizontalScroller>
);
