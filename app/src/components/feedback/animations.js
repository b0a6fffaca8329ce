const createEntrance = (from, to) => ({
  animationName: { from, to },
  animationDuration: '180ms',
  animationTimingFunction: 'ease-out',
});

const createSlide = offset =>
  createEntrance(
    { transform: [{ translateY: offset }] },
    { transform: [{ translateY: 0 }] },
  );

/** Reanimated CSS animations that run once, when a view mounts. */
export const animations = {
  fade: createEntrance({ opacity: 0 }, { opacity: 1 }),
  rise: createSlide(160),
  drop: createSlide(-16),
  spring: {
    animationName: {
      from: { opacity: 0, transform: [{ scale: 0.6 }] },
      '60%': { opacity: 1, transform: [{ scale: 1.05 }] },
      to: { opacity: 1, transform: [{ scale: 1 }] },
    },
    animationDuration: '420ms',
    animationTimingFunction: 'ease-out',
  },
};
