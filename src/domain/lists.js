/** Returns list without item if it holds item, else with it. */
export function toggleItem(list, item) {
  return list.includes(item)
    ? list.filter(other => other !== item)
    : [...list, item];
}
