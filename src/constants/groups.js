/** The activity groups, in display order. */
export const GROUPS = ['life', 'work', 'self', 'leisure', 'family'];
