import { useTranslation } from 'react-i18next';
import { useExtensions } from '../../hooks/useExtensions.js';
import { useSetting } from '../../hooks/data/useSetting.js';
import { ListGroup, SwitchRow, useAsyncAction } from '../index.js';

const NotificationSwitch = ({ settingName, titleKey, subtitleKey }) => {
  const { t } = useTranslation();
  const { value, setValue } = useSetting(settingName, true);
  const { runAction: saveValue } = useAsyncAction(setValue);
  return (
    <SwitchRow
      title={t(titleKey)}
      subtitle={t(subtitleKey)}
      value={value}
      onChange={saveValue}
    />
  );
};

export const NotificationRows = () => {
  const { t } = useTranslation('settings');
  const toggles = useExtensions('settings.notifications');
  return (
    <ListGroup title={t('sections.notifications')}>
      {toggles.map(toggle => (
        <NotificationSwitch key={toggle.settingName} {...toggle} />
      ))}
    </ListGroup>
  );
};
