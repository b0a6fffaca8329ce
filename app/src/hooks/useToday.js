import {
  getLocalToday,
  MINUTE_MS,
  toSastDate,
} from '@hoofspoor/shared/dates.js';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToClock = listener => {
  const timer = setInterval(listener, MINUTE_MS);
  const unsubscribeFocus = focusManager.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribeFocus();
  };
};

/** The phone's date, which moves on when the app stays open past midnight. */
export const useToday = () =>
  useSyncExternalStore(subscribeToClock, getLocalToday);

const getSastToday = () => toSastDate(Date.now());

/** The date in South Africa, whatever the phone's time zone. */
export const useSastToday = () =>
  useSyncExternalStore(subscribeToClock, getSastToday);

const getCurrentMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** The start of the current minute, in epoch milliseconds. */
export const useCurrentMinute = () =>
  useSyncExternalStore(subscribeToClock, getCurrentMinute);
