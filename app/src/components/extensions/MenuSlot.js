import { hasFeature } from '@hoofspoor/shared/tiers.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useExtensions } from '../../hooks/useExtensions.js';
import { ListGroup, ListRow } from '../index.js';

/**
 * Lists the links contributed to `slot`: `{order, icon, titleKey, subtitleKey?,
 * screen, feature?, isUnlocked?, isVisible?}`. A link opens its screen with `params`;
 * a locked screen explains the lock itself. `isUnlocked` replaces `feature` where the
 * user's tier alone does not decide. Both functions receive `user` and the other props.
 */
export const MenuSlot = ({ slot, title, params, ...props }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const links = useExtensions(slot).filter(
    link => link.isVisible?.({ user, ...props }) ?? true,
  );

  const isLinkUnlocked = ({ feature, isUnlocked }) =>
    feature
      ? hasFeature(user.tier, feature)
      : (isUnlocked?.({ user, ...props }) ?? true);

  if (links.length === 0) {
    return null;
  }
  return (
    <ListGroup title={title}>
      {links.map(link => (
        <ListRow
          key={link.titleKey}
          icon={link.icon}
          title={t(link.titleKey)}
          subtitle={link.subtitleKey && t(link.subtitleKey)}
          isLocked={!isLinkUnlocked(link)}
          onPress={() => navigation.navigate(link.screen, params)}
        />
      ))}
    </ListGroup>
  );
};
