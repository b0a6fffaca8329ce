import { useExtensions } from '../../hooks/useExtensions.js';
import { ExtensionSlot } from '../extensions/ExtensionSlot.js';
import { TileGrid } from '../index.js';

export const OverviewTab = ({ stable }) => {
  const tiles = useExtensions('stable.overview');
  return (
    <>
      <ExtensionSlot slot="stable.alerts" stable={stable} />
      <TileGrid>
        {tiles.map(({ Component }, index) => (
          <Component key={index} stable={stable} />
        ))}
      </TileGrid>
      <ExtensionSlot slot="stable.sections" stable={stable} />
    </>
  );
};
