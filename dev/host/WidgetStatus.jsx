import { STOP_LINK } from '../../src/domain/commandLinks';
import Chronometer from './Chronometer';

export default function WidgetStatus({ snapshot, onOpenLink }) {
  if (!snapshot?.runningName) {
    return (
      <div className="widget-status">
        <span className="widget-logo" />
        <strong>Không có việc đang chạy</strong>
      </div>
    );
  }
  return (
    <div className="widget-status">
      <div className="widget-header">
        ĐANG CHẠY
        <button
          className="widget-stop"
          aria-label="Dừng"
          onClick={() => onOpenLink(STOP_LINK)}
        />
      </div>
      <div>
        <strong className="widget-name">{snapshot.runningName}</strong>
        <Chronometer startAt={snapshot.runningStartAt} />
      </div>
    </div>
  );
}
