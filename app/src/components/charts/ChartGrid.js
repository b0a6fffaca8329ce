import { Line } from 'react-native-svg';
import { useSurface } from '../layout/Surface.js';

export const ChartGrid = ({ ticks, yScale, width }) => {
  const surface = useSurface();
  return ticks.map(tick => (
    <Line
      key={tick}
      x1={0}
      x2={width}
      y1={yScale(tick)}
      y2={yScale(tick)}
      stroke={surface.control}
    />
  ));
};
