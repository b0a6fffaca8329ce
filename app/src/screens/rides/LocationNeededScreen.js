import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  ListGroup,
  ListRow,
  PillButton,
  Screen,
} from '../../components/index.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useLocationPermission } from '../../hooks/rides/useLocationPermission.js';
import { useRecordingCommands } from '../../hooks/rides/useRecorder.js';

export const LocationNeededScreen = ({ navigation, route }) => {
  const { t } = useTranslation('rides');
  const { location } = useServices();
  const permission = useLocationPermission(route.params.permission);
  const { startRecording } = useRecordingCommands();

  if (permission === 'granted') {
    return (
      <Screen>
        <EmptyState
          icon={LocateFixed}
          tone="success"
          title={t('location.granted.title')}
          message={t('location.granted.message')}
          actionLabel={t('record.start')}
          onAction={() =>
            startRecording({
              trailId: route.params.trailId,
              onStarted: () => navigation.popTo('Record'),
            })
          }
        />
      </Screen>
    );
  }

  const reason = permission === 'undetermined' ? 'denied' : permission;
  return (
    <Screen
      footer={
        <>
          <PillButton
            label={t('actions.openSettings')}
            onPress={location.openSettings}
          />
          <PillButton
            variant="secondary"
            label={t('manual.action')}
            onPress={() => navigation.replace('ManualRide')}
          />
        </>
      }
    >
      <EmptyState
        icon={MapPinOff}
        title={t(`location.${reason}.title`)}
        message={t(`location.${reason}.message`)}
        style={styles.explanation}
      />
      <ListGroup>
        <ListRow
          icon={Settings}
          title={t('location.stepsTitle')}
          subtitle={t(`location.${reason}.steps`)}
        />
        <ListRow
          icon={Lock}
          title={t('location.privacyTitle')}
          subtitle={t('location.privacyMessage')}
        />
      </ListGroup>
    </Screen>
  );
};

const styles = StyleSheet.create({ explanation: { paddingVertical: 0 } });
