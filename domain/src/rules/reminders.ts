const DAYTIME_START_HOUR = 9;
const DAYTIME_END_HOUR = 20;

/** How often admins are notified again of an unanswered transfer or contested fine. */
export const ADMIN_REMINDER_INTERVAL_DAYS = 7;

/** `hour` is in the team's time zone. */
export const isDaytime = (hour: number) => hour >= DAYTIME_START_HOUR && hour < DAYTIME_END_HOUR;
