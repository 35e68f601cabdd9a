export const push = undefined;
