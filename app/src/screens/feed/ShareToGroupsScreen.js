import {
  countShareTargets,
  firstShareSchema,
  shareFormSchema,
} from '@hoofspoor/shared/feed.js';
import { HIDDEN_END_M } from '@hoofspoor/shared/track/route.js';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Banner,
  ChipsField,
  EmptyState,
  FormScreen,
  LoadingState,
  Screen,
  SelectField,
  TextField,
  showToast,
  useSchemaForm,
} from '../../components/index.js';
import { useShareTargets } from '../../hooks/groups/useShareTargets.js';
import { useIsOnline } from '../../hooks/sync/useSyncStatus.js';

const ShareForm = ({ title, targets, params, navigation }) => {
  const { t } = useTranslation('feed');
  const isOnline = useIsOnline();
  const { groups, people, selection, saveSelection } = targets;
  const isShared = countShareTargets(selection) > 0;
  const form = useSchemaForm({
    schema: isShared ? shareFormSchema : firstShareSchema,
    defaultValues: {
      ...selection,
      groupIds: [...new Set(selection.groupIds.concat(params.groupId ?? []))],
    },
    async onSubmit(values) {
      await saveSelection(values);
      showToast(t(isOnline ? 'share.saved' : 'share.queued'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t(isShared ? 'actions.save' : 'actions.share')}
    >
      <ChipsField
        isMultiple
        name="groupIds"
        label={t('share.groups')}
        hint={groups.length === 0 ? t('share.noGroupsMessage') : undefined}
        options={groups.map(({ id, name }) => ({ value: id, label: name }))}
      />
      {people.length > 0 && (
        <SelectField
          isMultiple
          isOptional
          name="recipientIds"
          label={t('share.people')}
          hint={t('share.peopleHint')}
          options={people.map(({ id, displayName }) => ({
            value: id,
            label: displayName,
            leading: <Avatar name={displayName} size={32} />,
          }))}
        />
      )}
      <TextField
        name="message"
        label={t('share.message')}
        isMultiline
        isOptional
      />
      {params.rideId ? (
        <Banner
          icon={EyeOff}
          message={t('share.privacy', { metres: HIDDEN_END_M })}
        />
      ) : null}
    </FormScreen>
  );
};

/** Takes `rideId` or `medalId`, and optionally a `groupId` to preselect. */
export const ShareToGroupsScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation('feed');
  const { rideId, medalId } = params;
  const targets = useShareTargets(rideId ? { rideId } : { medalId });
  const title = t(rideId ? 'share.rideTitle' : 'share.medalTitle');
  const hasTargets = targets.groups.length + targets.people.length > 0;

  if (hasTargets && !targets.isLoading) {
    return (
      <ShareForm
        title={title}
        targets={targets}
        params={params}
        navigation={navigation}
      />
    );
  }
  return (
    <Screen title={title}>
      {targets.isLoading ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={Users}
          title={t('share.noGroupsTitle')}
          message={t('share.noGroupsMessage')}
          actionLabel={t('share.openGroups')}
          onAction={() => navigation.navigate('Groups')}
        />
      )}
    </Screen>
  );
};
