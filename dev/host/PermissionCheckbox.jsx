import { useDeviceState } from './useDeviceState';

export default function PermissionCheckbox({ stateKey, label }) {
  const [isDenied, setIsDenied] = useDeviceState(stateKey);
  return (
    <label>
      <input
        type="checkbox"
        checked={Boolean(isDenied)}
        onChange={({ target }) => setIsDenied(target.checked)}
      />
      {label}
    </label>
  );
}
