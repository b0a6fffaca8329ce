import { getLevelIndex } from '@hoofspoor/shared/medals.js';
import { greatest } from 'd3-array';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useUnseenMedals } from '../../hooks/challenges/useMedals.js';
import { useRecording } from '../../hooks/rides/useRecorder.js';
import { navigationRef, openScreen } from '../../navigation/openScreen.js';
import { useOverlayStore } from '../feedback/overlayStore.js';
import { AppText, DialogFrame, PillButton, Stack } from '../index.js';
import { ScrollArea } from '../layout/ScrollArea.js';
import { MedalSummary } from './MedalSummary.js';

// An allowlist, so that a new form or timer screen is never interrupted by default.
const INTERRUPTIBLE_ROUTES = new Set([
  'Dashboard',
  'RideHome',
  'Rides',
  'RideDetail',
  'Groups',
  'Challenges',
  'StandardChallenge',
  'CustomChallenge',
]);

const subscribeToNavigation = listener =>
  navigationRef.addListener('state', listener);

const isRouteInterruptible = () =>
  navigationRef.isReady() &&
  INTERRUPTIBLE_ROUTES.has(navigationRef.getCurrentRoute()?.name);

const useCanInterrupt = () => {
  const isOnInterruptibleRoute = useSyncExternalStore(
    subscribeToNavigation,
    isRouteInterruptible,
  );
  const isRecording = useRecording(state => state.status !== 'idle');
  const hasOverlay = useOverlayStore(
    state => state.sheetIds.length > 0 || state.confirmation !== null,
  );
  return isOnInterruptibleRoute && !isRecording && !hasOverlay;
};

const UnlockDialog = ({ medals, onDismiss }) => {
  const { t } = useTranslation('challenges');
  const { haptics } = useServices();
  const bestMedal = greatest(medals, medal => getLevelIndex(medal.level));
  const title = t('unlock.title', { count: medals.length });

  useEffect(() => {
    haptics.playSuccess();
  }, [haptics]);

  const openMedals = async () => {
    await onDismiss();
    if (medals.length === 1) {
      openScreen('Medal', { medalId: bestMedal.id });
    } else {
      openScreen('Challenges', { tab: 'medals' });
    }
  };

  return (
    <DialogFrame title={title} onDismiss={onDismiss} hasSpringEntrance>
      <ScrollArea alwaysBounceVertical={false} contentStyle={styles.content}>
        <AppText variant="label" tone="accent" isCentered>
          {title}
        </AppText>
        <MedalSummary medal={bestMedal} size={220} />
      </ScrollArea>
      <Stack gap="sm">
        <PillButton
          label={t('unlock.open', { count: medals.length })}
          onPress={openMedals}
        />
        <PillButton
          variant="secondary"
          label={t('actions.close')}
          onPress={onDismiss}
        />
      </Stack>
    </DialogFrame>
  );
};

/** Announces new medals, deferred while a recording, a form or a sheet is in use. */
export const MedalUnlockDialog = () => {
  const { medals, markMedalsSeen } = useUnseenMedals();
  const canInterrupt = useCanInterrupt();
  return medals.length > 0 && canInterrupt ? (
    <UnlockDialog medals={medals} onDismiss={markMedalsSeen} />
  ) : null;
};

const styles = StyleSheet.create({ content: { gap: spacing.xs } });
