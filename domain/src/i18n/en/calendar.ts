export const errors = {};

export const notices = {};
