// Formats numbers, names and lists for display.

/** Returns a whole percentage, such as "62%", for a `fraction` from 0 to 1. */
export const formatPercentage = (fraction) => `${Math.round(fraction * 100)}%`;

export const capitalizeText = (text) => text[0].toUpperCase() + text.slice(1);

/** Returns "a", "a and b" or "a, b and c". */
export const joinNames = (names) =>
  [names.slice(0, -1).join(', '), ...names.slice(-1)].filter(Boolean).join(' and ');

/** Returns the accessible name of a control that the free tier may lock. */
export const formatControlLabel = (label, isLocked) => (isLocked ? `${label}, Premium` : label);
