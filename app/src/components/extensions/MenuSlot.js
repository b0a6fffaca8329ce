import { hasFeature } from '@hoofspoor/shared/tiers.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useAccount.js';
import { useExtensions } from '../../hooks/useExtensions.js';
import { ListGroup, ListRow } from '../index.js';

/**
 * Lists the links contributed to `slot`: `{order, icon, titleKey, subtitleKey?,
 * screen, feature?, isVisible?}`. A link opens its screen with `params`; a locked
 * screen explains the lock itself. `isVisible` receives `user` and the other props.
 */
export const MenuSlot = ({ slot, title, params, ...props }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const links = useExtensions(slot).filter(
    link => link.isVisible?.({ user, ...props }) ?? true,
  );

  if (links.length === 0) {
    return null;
  }
  return (
    <ListGroup title={title}>
      {links.map(({ icon, titleKey, subtitleKey, screen, feature }) => (
        <ListRow
          key={titleKey}
          icon={icon}
          title={t(titleKey)}
          subtitle={subtitleKey && t(subtitleKey)}
          isLocked={feature !== undefined && !hasFeature(user.tier, feature)}
          onPress={() => navigation.navigate(screen, params)}
        />
      ))}
    </ListGroup>
  );
};
