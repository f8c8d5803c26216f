import { buildStartLink } from '../../src/domain/commandLinks';
import { useDeviceState } from './useDeviceState';
import { useNow } from './useNow';
import WidgetStatus from './WidgetStatus';

export default function Widgets({ onOpenLink }) {
  const [snapshot] = useDeviceState('widgetSnapshot');
  const hour = new Date(useNow()).getHours();
  const suggestions = snapshot?.suggestionsByHour[hour] ?? [];
  const className = snapshot?.runningName ? 'widget is-running' : 'widget';
  const status = <WidgetStatus snapshot={snapshot} onOpenLink={onOpenLink} />;

  return (
    <section>
      <h2>Widget nhỏ · mô phỏng</h2>
      <div className={`${className} is-small`} data-testid="small-widget">
        {status}
      </div>
      <h2>Widget vừa · mô phỏng</h2>
      <div className={className} data-testid="medium-widget">
        {status}
        <div className="widget-suggestions">
          {suggestions.map(({ activityId, name, icon }) => (
            <button
              key={activityId}
              onClick={() => onOpenLink(buildStartLink(activityId))}
            >
              <span aria-hidden>{icon}</span>
              <span className="widget-name">{name}</span>
            </button>
          ))}
        </div>
      </div>
    </section>
  );
}
