import { listStartsInRange } from '../database/entryRepository';
import { countStartsByHour, getHistoryRange } from '../domain/suggestions';

export function createSuggestionService(store) {
  let pendingRead = null;

  /** Resolves to the Map of countStartsByHour. Today and the widget ask after the same commit, and share one read. */
  function getStartCounts() {
    pendingRead ??= store
      .read(connection =>
        listStartsInRange(connection, getHistoryRange(Date.now())),
      )
      .then(countStartsByHour)
      .finally(() => {
        pendingRead = null;
      });
    return pendingRead;
  }

  return { getStartCounts };
}
