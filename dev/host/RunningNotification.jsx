import Chronometer from './Chronometer';
import { useDeviceState } from './useDeviceState';

export default function RunningNotification({ onAction }) {
  const [notification] = useDeviceState('runningNotification');

  return (
    <section>
      <h2>Thông báo trên Android · mô phỏng</h2>
      {notification ? (
        <div className="notification" data-testid="running-notification">
          <small>
            Nhịp Ngày · <Chronometer startAt={notification.startAt} />
          </small>
          <strong>{notification.title}</strong>
          <span>{notification.body}</span>
          <div className="notification-actions">
            {notification.actions.map(({ id, title }) => (
              <button key={id} onClick={() => onAction(id)}>
                {title}
              </button>
            ))}
          </div>
        </div>
      ) : (
        <p>Hiện khi có việc đang chạy, nếu đã bật trong Cài đặt.</p>
      )}
    </section>
  );
}
