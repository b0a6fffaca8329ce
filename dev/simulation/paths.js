// A path is a function that advances `stepM` and returns `{x, y, heading}` in
// projected metres and radians.

/** A winding loop of roughly 7 km. */
export const createWindingPath = random => {
  const loopRadiusM = random.sampleBetween(900, 1300);
  const [startHeading, longPhase, mediumPhase, shortPhase] = Array.from(
    { length: 4 },
    () => random.sampleBetween(0, 2 * Math.PI),
  );
  let x = 0;
  let y = 0;
  let distanceM = 0;
  return stepM => {
    distanceM += stepM;
    const heading =
      startHeading +
      distanceM / loopRadiusM +
      0.8 * Math.sin(distanceM / 310 + longPhase) +
      0.5 * Math.sin(distanceM / 113 + mediumPhase) +
      0.25 * Math.sin(distanceM / 41 + shortPhase);
    x += stepM * Math.cos(heading);
    y += stepM * Math.sin(heading);
    return { x, y, heading };
  };
};

/** Follows `vertices` and stops at the last one. */
export const createRoutePath = vertices => {
  let { x, y } = vertices[0];
  let heading = 0;
  let targetIndex = 1;
  return stepM => {
    let remainingM = stepM;
    while (remainingM > 0 && targetIndex < vertices.length) {
      const target = vertices[targetIndex];
      const targetDistanceM = Math.hypot(target.x - x, target.y - y);
      const advanceM = Math.min(remainingM, targetDistanceM);
      heading = Math.atan2(target.y - y, target.x - x);
      x += advanceM * Math.cos(heading);
      y += advanceM * Math.sin(heading);
      remainingM -= advanceM;
      if (advanceM === targetDistanceM) {
        targetIndex++;
      }
    }
    return { x, y, heading };
  };
};
