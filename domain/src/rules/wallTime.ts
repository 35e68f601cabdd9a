// A wall time is `YYYY-MM-DDTHH:mm` on the team's clock. It has no offset, so the arithmetic here
// runs in UTC and gives the same result on every device.

const MINUTE_MS = 60_000;
export const MINUTES_PER_DAY = 24 * 60;

const parseAsUtc = (wallTime: string) => Date.parse(`${wallTime}:00Z`);

export const isWallTime = (value: string) =>
  /^\d{4}-\d\d-\d\dT\d\d:\d\d$/.test(value) && !Number.isNaN(parseAsUtc(value));

export const joinWallTime = (day: string, time: string) => `${day}T${time}`;

export const getDayPart = (wallTime: string) => wallTime.split('T')[0] ?? '';

export const getTimePart = (wallTime: string) => wallTime.split('T')[1] ?? '';

export const addWallMinutes = (wallTime: string, minuteCount: number) =>
  new Date(parseAsUtc(wallTime) + minuteCount * MINUTE_MS).toISOString().slice(0, 16);

export const addWallDays = (wallTime: string, dayCount: number) =>
  addWallMinutes(wallTime, dayCount * MINUTES_PER_DAY);

export const countWallMinutes = (from: string, to: string) =>
  (parseAsUtc(to) - parseAsUtc(from)) / MINUTE_MS;
