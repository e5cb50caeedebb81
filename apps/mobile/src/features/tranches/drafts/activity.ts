import { createStore, useStore } from 'zustand';

import { onSessionEnd } from '@/shared/lib/session';

/** A file that was chosen and not attached. */
export interface FileRefusal {
  name?: string;
  reason: string;
}

/** What is going on with a draft just now. It outlasts the form, but not the app. */
export interface Activity {
  formOpen: boolean;
  submitting: boolean;
  /** Files have been chosen, and are being converted and copied. */
  preparing: boolean;
  refusals: FileRefusal[];
}

export const IDLE: Activity = { formOpen: false, submitting: false, preparing: false, refusals: [] };

export const activities = createStore<Record<string, Activity>>(() => ({}));
onSessionEnd(() => activities.setState({}, true));

export const activityOf = (id: string) => activities.getState()[id] ?? IDLE;

export const setActivity = (id: string, change: Partial<Activity>) =>
  activities.setState({ [id]: { ...activityOf(id), ...change } });

export const useActivity = <Name extends keyof Activity>(id: string, name: Name): Activity[Name] =>
  useStore(activities, (all) => (all[id] ?? IDLE)[name]);
