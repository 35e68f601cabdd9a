/** The five things that a member can switch off, per team. */
export const NOTICE_CATEGORIES = ['fines', 'events', 'rounds', 'reminders', 'duties'] as const;
export type NoticeCategory = (typeof NOTICE_CATEGORIES)[number];

/** `otherMail` has no toggle: it records an unsubscribe from mail about a notice with no category. */
export type PreferenceKey = NoticeCategory | 'otherMail';
export type Preferences = Record<PreferenceKey, boolean>;

export const DEFAULT_PREFERENCES: Preferences = {
  fines: true,
  events: true,
  rounds: true,
  reminders: true,
  duties: true,
  otherMail: true,
};

export const getMailPreferenceKey = (category: NoticeCategory | null): PreferenceKey =>
  category ?? 'otherMail';

export const isPushEnabled = (preferences: Preferences, category: NoticeCategory | null) =>
  category === null || preferences[category];

export const isMailEnabled = (preferences: Preferences, category: NoticeCategory | null) =>
  preferences[getMailPreferenceKey(category)];
