export const kitty = {};
