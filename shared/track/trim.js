/** Returns the part of `track` within `trim` (`{startT, endT}`, or null for all). */
export const trimTrack = (track, trim) => {
  if (!trim) {
    return track;
  }
  const segments = track.segments
    .filter(({ startT, endT }) => endT > trim.startT && startT < trim.endT)
    .map(({ startT, endT, points }) => ({
      startT: Math.max(startT, trim.startT),
      endT: Math.min(endT, trim.endT),
      points: points.filter(({ t }) => t >= trim.startT && t <= trim.endT),
    }));
  return { segments };
};
