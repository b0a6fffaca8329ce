import { dequal } from 'dequal';
import { useStore } from 'zustand';

/** Edits `stateKey` of the device state. `options` holds [value, label] pairs. */
export const ChoiceField = ({
  controls,
  label,
  stateKey,
  options,
  onChange = value => controls.deviceStore.setState({ [stateKey]: value }),
}) => {
  const { deviceStore } = controls;
  const selectedValue = useStore(deviceStore, state => state[stateKey]);
  return (
    <fieldset>
      <legend>{label}</legend>
      {options.map(([value, optionLabel]) => (
        <button
          key={optionLabel}
          aria-pressed={dequal(value, selectedValue)}
          onClick={() => onChange(value)}
        >
          {optionLabel}
        </button>
      ))}
    </fieldset>
  );
};
