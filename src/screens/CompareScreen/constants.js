// What the Compare screen calls its two studies, by index.

export const ORDINALS = ['first', 'second'];
