/** The five things that a member can switch off, per team. */
export const NOTICE_CATEGORIES = ['fines', 'events', 'rounds', 'reminders', 'duties'] as const;
export type NoticeCategory = (typeof NOTICE_CATEGORIES)[number];
