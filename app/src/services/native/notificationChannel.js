import notifee from '@notifee/react-native';
import { colors } from '../../constants/theme.js';

/**
 * Creates or renames an Android channel (a no-op on iOS), and returns the
 * `android` options for a notification in that channel.
 */
export const prepareAndroidChannel = async ({ id, name, importance }) => {
  await notifee.createChannel({ id, name, importance, sound: 'default' });
  return {
    channelId: id,
    smallIcon: 'ic_notification',
    color: colors.accent,
    // Without a press action, a tap does not open the app.
    pressAction: { id: 'default' },
  };
};
