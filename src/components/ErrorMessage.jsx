import { formatError } from '../localization/formatError';
import InlineMessage from './InlineMessage';

/** Shows the message of error, or nothing if there is none. */
export default function ErrorMessage({ error, fallbackKey }) {
  return error ? (
    <InlineMessage message={formatError(error, fallbackKey)} />
  ) : null;
}
