import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useStore } from 'zustand';
import { PERMISSION_STATUSES } from '../phone/deviceState.js';
import { ChoiceField } from './ChoiceField.js';

const PURCHASE_OUTCOMES = [
  ['purchased', 'Succeeds'],
  ['cancelled', 'Cancelled'],
  ['refused', 'Refused'],
];

const TEXT_SCALES = [
  [1, '100%'],
  [1.3, '130%'],
];

export const DeviceSection = ({ controls }) => {
  const { isAirplaneMode, clockOffsetMs } = useStore(controls.deviceStore);

  const resetClock = () => {
    controls.advanceClock(-clockOffsetMs);
    controls.restartApp();
  };

  return (
    <section>
      <h2>Phone</h2>
      <fieldset>
        <button
          aria-pressed={isAirplaneMode}
          onClick={() => controls.setAirplaneMode(!isAirplaneMode)}
        >
          Airplane mode
        </button>
        <button onClick={controls.restartApp}>Kill app</button>
        <button disabled={clockOffsetMs === 0} onClick={resetClock}>
          Reset clock
        </button>
      </fieldset>
      {clockOffsetMs > 0 && (
        <p>
          The phone’s clock is {formatDistanceStrict(0, clockOffsetMs)} ahead.
        </p>
      )}
      <ChoiceField
        controls={controls}
        label="Text size"
        stateKey="textScale"
        options={TEXT_SCALES}
      />
      <ChoiceField
        controls={controls}
        label="Next purchase"
        stateKey="purchaseOutcome"
        options={PURCHASE_OUTCOMES}
      />
    </section>
  );
};

export const PermissionsSection = ({ controls }) => {
  const { permissions, openedSettings } = useStore(controls.deviceStore);
  return (
    <section>
      <h2>Permissions</h2>
      {openedSettings && (
        <p role="status">
          The app opened Settings. Change {openedSettings} here.
        </p>
      )}
      <div className="permissions">
        {Object.entries(PERMISSION_STATUSES).map(([name, statuses]) => (
          <label key={name}>
            {name}
            <select
              value={permissions[name]}
              onChange={event =>
                controls.setPermission(name, event.target.value)
              }
            >
              {statuses.map(status => (
                <option key={status}>{status}</option>
              ))}
            </select>
          </label>
        ))}
      </div>
    </section>
  );
};
