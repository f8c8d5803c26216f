import { useRef } from 'react';
import { resetDevice, seedDatabase } from '../database/seedDatabase';
import PermissionCheckbox from './PermissionCheckbox';
import RunningNotification from './RunningNotification';
import Widgets from './Widgets';

// Five weeks at about 25 entries a day.
const SAMPLE_ENTRY_COUNT = 875;

export default function HostPage() {
  const iframeRef = useRef(null);

  function postDeviceEvent(type, value) {
    iframeRef.current.contentWindow.postMessage({ type, value });
  }

  async function replaceData(writeData) {
    // The app is unloaded first, or it would save its own database over the new one.
    await new Promise(resolve => {
      iframeRef.current.onload = resolve;
      iframeRef.current.contentWindow.location.replace('about:blank');
    });
    await writeData();
    window.location.reload();
  }

  const loadSampleData = () =>
    replaceData(() =>
      seedDatabase({
        sample: { entryCount: SAMPLE_ENTRY_COUNT, isLastEntryRunning: true },
      }),
    );
  const resetToFreshInstall = () => replaceData(resetDevice);

  return (
    <main className="host">
      <iframe
        ref={iframeRef}
        title="Nhịp Ngày"
        src={`/app${window.location.search}`}
      />
      <aside>
        <section className="controls">
          <h1>Bản xem thử</h1>
          <div className="control-buttons">
            <button onClick={loadSampleData}>Nạp dữ liệu mẫu</button>
            <button onClick={resetToFreshInstall}>Cài lại từ đầu</button>
          </div>
          <p>Cả hai đều xoá dữ liệu đang có trong bản xem thử.</p>
          <PermissionCheckbox
            stateKey="isNotificationPermissionDenied"
            label="Từ chối quyền thông báo"
          />
          <PermissionCheckbox
            stateKey="isPhotoPermissionDenied"
            label="Từ chối quyền lưu ảnh"
          />
        </section>
        <Widgets onOpenLink={url => postDeviceEvent('deepLink', url)} />
        <RunningNotification
          onAction={actionId => postDeviceEvent('notificationAction', actionId)}
        />
      </aside>
    </main>
  );
}
