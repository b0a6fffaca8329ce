import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { useExtensions } from '../../hooks/useExtensions.js';
import { useNoticeActions } from '../../hooks/useNotices.js';
import { i18n } from '../../i18n/i18n.js';
import { formatTimeAgo } from '../../utils/format.js';
import { ListRow } from '../index.js';

// For a kind that only a newer release of the app can describe.
const UNKNOWN_KIND = {
  icon: Bell,
  describeNotice: () => ({ title: i18n.t('inbox:unknownNotice') }),
};

export const NoticeRow = ({ notice }) => {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const { markNoticeRead } = useNoticeActions();
  const knownKind = useExtensions('inbox.kinds').find(
    ({ kind }) => kind === notice.kind,
  );
  const { icon, describeNotice } = knownKind ?? UNKNOWN_KIND;
  const { title, subtitle } = describeNotice(notice.params);
  const hasScreen = Boolean(knownKind && notice.screen);

  const openNotice = async () => {
    if (!notice.isRead) {
      await markNoticeRead(notice);
    }
    if (hasScreen) {
      navigation.navigate(notice.screen, notice.screenParams);
    }
  };

  return (
    <ListRow
      isCard
      icon={icon}
      tone={notice.isRead ? 'neutral' : 'accent'}
      title={title}
      subtitle={[subtitle, formatTimeAgo(notice.createdAt)]
        .filter(Boolean)
        .join('\n')}
      badge={notice.isRead ? undefined : { label: t('unread'), tone: 'accent' }}
      hasChevron={hasScreen && notice.isRead}
      onPress={hasScreen || !notice.isRead ? openNotice : undefined}
    />
  );
};
