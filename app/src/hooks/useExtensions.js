import { useContext, useMemo } from 'react';
import { FeaturesContext } from '../contexts/FeaturesContext.js';

/** Lists what the feature manifests contribute to `slot`, by ascending `order`. */
export const useExtensions = slot => {
  const features = useContext(FeaturesContext);
  return useMemo(
    () =>
      features
        .flatMap(feature => feature.extensions?.[slot] ?? [])
        .sort((first, second) => (first.order ?? 0) - (second.order ?? 0)),
    [features, slot],
  );
};
