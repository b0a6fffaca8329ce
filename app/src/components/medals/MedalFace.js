import { useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { LEVEL_PATHS } from './medalGeometry.js';

const GLOSS_PATH = 'M-32 8A33 33 0 0 1 24 -22.6C6 -20 -18 -8 -32 8Z';

const renderGradient = (id, stopColors) => (
  <LinearGradient id={id} x1="0.1" y1="0" x2="0.9" y2="1">
    {stopColors.map((color, index) => (
      <Stop
        key={index}
        offset={index / (stopColors.length - 1)}
        stopColor={color}
      />
    ))}
  </LinearGradient>
);

/** A struck disc with a faceted rim, for use inside an Svg. `finish` is from medalColors. */
export const MedalFace = ({ level, finish }) => {
  const id = useId();
  const { highlight, light, base, shade } = finish;
  const { rim, facets } = LEVEL_PATHS[level];

  return (
    <G>
      <Defs>
        {renderGradient(`${id}rim`, [light, highlight, base, light, shade])}
        {renderGradient(`${id}ring`, [highlight, light, base, shade])}
        {renderGradient(`${id}bevel`, [shade, base, highlight])}
        {renderGradient(`${id}field`, [highlight, light, light, base])}
      </Defs>
      <Path
        d={rim}
        fill={`url(#${id}rim)`}
        stroke={base}
        strokeWidth={0.8}
        strokeLinejoin="round"
      />
      <Path d={facets} fill={shade} fillOpacity={0.45} />
      <Circle cy={1.2} r={39} fill={shade} fillOpacity={0.6} />
      <Circle r={38.5} fill={`url(#${id}ring)`} />
      <Circle r={34.6} fill={`url(#${id}bevel)`} />
      <Circle r={33} fill={`url(#${id}field)`} />
      <Path d={GLOSS_PATH} fill={highlight} fillOpacity={0.3} />
    </G>
  );
};
