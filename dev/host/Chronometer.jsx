import { useNow } from './useNow';

const padNumber = number => String(number).padStart(2, '0');

export default function Chronometer({ startAt }) {
  const totalSeconds = Math.max(0, Math.floor((useNow() - startAt) / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  return (
    <span className="chronometer">
      {hours}:{padNumber(minutes)}:{padNumber(totalSeconds % 60)}
    </span>
  );
}
