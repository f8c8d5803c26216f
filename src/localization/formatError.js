import { RuleError } from '../domain/RuleError';
import { formatTimeRange, formatTimeWithDay } from './formatDates';
import { t } from './i18n';

// The params of these codes hold timestamps or records, which the message needs as text.
const PARAM_FORMATTERS = {
  overlap: ({ activityName, conflict, referenceAt }) => ({
    name: activityName,
    time: formatTimeWithDay(conflict.startAt, referenceAt),
  }),
  outsideBounds: ({ minimum, maximum }) => ({
    bounds: formatTimeRange({ startAt: minimum, endAt: maximum }),
  }),
};

/** Returns the message for a rejected input, or the one of fallbackKey for any other error. */
export function formatError(error, fallbackKey = 'errors.writeFailed') {
  if (!(error instanceof RuleError)) {
    return t(fallbackKey);
  }
  const params = PARAM_FORMATTERS[error.code]?.(error.params) ?? error.params;
  return t(`errors.${error.code}`, { replace: params });
}
