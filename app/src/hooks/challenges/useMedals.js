import { medalType } from '@hoofspoor/shared/medals.js';
import { useCallback, useEffect } from 'react';
import { useAccountStore } from '../account/useAccount.js';
import { useRecords } from '../data/useRecords.js';
import { useSetting } from '../data/useSetting.js';

// Holds a server timestamp, so the phone's clock does not affect it.
const SEEN_UNTIL_SETTING = 'medals.seenUntil';
const EPOCH = new Date(0).toISOString();

export const useChallengeMedal = challenge => {
  const { records } = useRecords(medalType, {
    index: 'byChallenge',
    prefix: [challenge.id],
  });
  return records[0] ?? null;
};

/** The medals that were awarded or raised since `markMedalsSeen` last ran on this phone. */
export const useUnseenMedals = () => {
  const store = useAccountStore();
  const { value: seenUntil, isLoading } = useSetting(SEEN_UNTIL_SETTING);
  const hasSynced = useSetting('lastSyncedAt').value !== null;
  const { records } = useRecords(medalType, {
    index: 'byAwardedAt',
    from: seenUntil,
    isEnabled: seenUntil !== null,
  });

  const markMedalsSeen = useCallback(async () => {
    const [latestMedal] = await store.listRecords(medalType, {
      index: 'byAwardedAt',
      isDescending: true,
      limit: 1,
    });
    await store.writeSetting(
      SEEN_UNTIL_SETTING,
      latestMedal?.awardedAt ?? EPOCH,
    );
  }, [store]);

  // The first sync downloads all of the account's medals, none of which is new.
  const isFirstSync = hasSynced && !isLoading && seenUntil === null;
  useEffect(() => {
    if (isFirstSync) {
      markMedalsSeen();
    }
  }, [isFirstSync, markMedalsSeen]);

  return {
    medals: records.filter(medal => medal.awardedAt > seenUntil),
    markMedalsSeen,
  };
};
