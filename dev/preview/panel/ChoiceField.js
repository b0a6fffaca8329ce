import { useStore } from 'zustand';

/** Edits `stateKey` of the device state. `options` holds [value, label] pairs. */
export const ChoiceField = ({ controls, label, stateKey, options }) => {
  const { deviceStore } = controls;
  const selectedValue = useStore(deviceStore, state => state[stateKey]);
  return (
    <fieldset>
      <legend>{label}</legend>
      {options.map(([value, optionLabel]) => (
        <button
          key={optionLabel}
          aria-pressed={value === selectedValue}
          onClick={() => deviceStore.setState({ [stateKey]: value })}
        >
          {optionLabel}
        </button>
      ))}
    </fieldset>
  );
};
