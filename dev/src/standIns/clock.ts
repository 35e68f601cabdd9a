/** Runs like the real clock, from wherever it was last set. */
export function createMovableClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    set(moment: Date | string) {
      offset = new Date(moment).getTime() - Date.now();
    },
    advance({ days = 0, hours = 0, minutes = 0 }) {
      offset += ((days * 24 + hours) * 60 + minutes) * 60_000;
    },
    reset() {
      offset = 0;
    },
  };
}
