/** Returns the kinds of the story cards for a summary that is not empty, in order. */
export function listRecapCardKinds({ groupShares, segments }) {
  return [
    'period',
    'total',
    'topActivities',
    ...(groupShares.length >= 2 ? ['groups'] : []),
    ...(segments.length >= 2 ? ['longestEntry'] : []),
  ];
}

/** Of several equally long segments, returns the earliest. */
export function findLongestSegment(segments) {
  return segments.reduce((longest, segment) =>
    segment.endAt - segment.startAt > longest.endAt - longest.startAt
      ? segment
      : longest,
  );
}
