import { useTransition } from 'react';
import { useStore } from 'zustand';
import { DEMO_TRAILS } from '../../simulation/demoTrails.js';
import { ChoiceField } from './ChoiceField.js';

const GAITS = [
  [null, 'Mixed'],
  ['halt', 'Halt'],
  ['walk', 'Walk'],
  ['trot', 'Trot'],
  ['canter', 'Canter'],
  ['gallop', 'Gallop'],
];
const PLAYBACK_RATES = [
  [1, 'Real time'],
  [10, '10×'],
  [60, '60×'],
];
const ROUTES = [
  [null, 'Anywhere'],
  [DEMO_TRAILS[0].route[0], DEMO_TRAILS[0].name],
];
const ROUTE_OFFSETS = [
  [0, 'On the path'],
  [80, '80 m off'],
];
const FAST_FORWARD_MINUTES = [1, 10, 60];

export const RideSection = ({ controls }) => {
  const tasks = useStore(controls.deviceStore, state => state.backgroundTasks);
  const [isPending, startTransition] = useTransition();
  const taskTitles = Object.values(tasks).map(task => task.title);

  return (
    <section>
      <h2>Simulated ride</h2>
      <p>
        {taskTitles.length > 0
          ? `Running in the background: ${taskTitles.join(', ')}`
          : 'Start a ride in the app, then steer the horse from here.'}
      </p>
      <ChoiceField
        controls={controls}
        label="Gait"
        stateKey="gait"
        options={GAITS}
      />
      <ChoiceField
        controls={controls}
        label="Playback"
        stateKey="playbackRate"
        options={PLAYBACK_RATES}
      />
      <ChoiceField
        controls={controls}
        label="Path"
        stateKey="route"
        options={ROUTES}
        onChange={controls.setRoute}
      />
      <ChoiceField
        controls={controls}
        label="Line"
        stateKey="routeOffsetM"
        options={ROUTE_OFFSETS}
      />
      <fieldset disabled={isPending}>
        <legend>Fast-forward</legend>
        {FAST_FORWARD_MINUTES.map(minutes => (
          <button
            key={minutes}
            onClick={() =>
              startTransition(() => controls.fastForward(minutes * 60_000))
            }
          >
            +{minutes} min
          </button>
        ))}
      </fieldset>
    </section>
  );
};
