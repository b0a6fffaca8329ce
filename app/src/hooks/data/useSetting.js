import { getSettingTopic } from '../../store/accountStore.js';
import { useAccountStore } from '../account/useAccount.js';
import { useStoreQuery } from './useStoreQuery.js';

/** A JSON value stored for this account on this phone only. */
export const useSetting = (name, defaultValue = null) => {
  const store = useAccountStore();
  const { data, isLoading } = useStoreQuery({
    key: ['setting', name],
    topics: [getSettingTopic(name)],
    load: () => store.readSetting(name),
  });
  return {
    value: data ?? defaultValue,
    isLoading,
    setValue: value => store.writeSetting(name, value),
  };
};
