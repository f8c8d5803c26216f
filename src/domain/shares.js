const sumValues = values => values.reduce((sum, value) => sum + value, 0);

/**
 * Returns whole percentages that sum to 100 for descendingValues, which are positive. The first
 * absorbs the rounding remainder, and passes to the next what would take it below 0.
 */
export function getPercentages(descendingValues) {
  const total = sumValues(descendingValues);
  const roundedPercentages = descendingValues.map(value =>
    Math.round((100 * value) / total),
  );
  let remainder = 100 - sumValues(roundedPercentages);
  return roundedPercentages.map(percent => {
    const adjustment = Math.max(remainder, -percent);
    remainder -= adjustment;
    return percent + adjustment;
  });
}

/** Returns items by descending durationMs, each with its percent. Ties keep their order. */
export function rankByDuration(items) {
  const sortedItems = [...items].sort(
    (first, second) => second.durationMs - first.durationMs,
  );
  const percentages = getPercentages(sortedItems.map(item => item.durationMs));
  return sortedItems.map((item, index) => ({
    ...item,
    percent: percentages[index],
  }));
}
