import { useTranslation } from 'react-i18next';
import { useAddHorse, useHorses } from '../../hooks/horses/useHorses.js';
import { EmptyState, LoadingState, Screen } from '../index.js';

/**
 * Wraps a form that picks a horse with the `addRide` permission. Calls
 * `children({horses, defaultHorseId})`, or offers to add a horse when there is
 * none and `isRequired` is set.
 */
export const RideableHorsesLoader = ({
  title,
  emptyMessage,
  preferredHorseId,
  isRequired = true,
  children,
}) => {
  const { t } = useTranslation('horses');
  const { horses, horsesById, isLoading } = useHorses('addRide');
  const addHorse = useAddHorse();

  if (isLoading || (isRequired && horses.length === 0)) {
    return (
      <Screen title={title}>
        {isLoading ? (
          <LoadingState />
        ) : (
          <EmptyState
            title={t('addFirst')}
            message={emptyMessage}
            actionLabel={t('add')}
            onAction={addHorse}
          />
        )}
      </Screen>
    );
  }
  const defaultHorse =
    horses.length === 1 ? horses[0] : horsesById.get(preferredHorseId);
  return children({ horses, defaultHorseId: defaultHorse?.id ?? null });
};
