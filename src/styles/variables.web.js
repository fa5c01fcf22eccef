export const vars = (colors) => Object.fromEntries(Object.entries(colors).map(([role, color]) => [`--${role}`, color]));
