import ListRow from '../../../components/ListRow';
import RowIcon from '../../../components/RowIcon';
import TaskProgress from './TaskProgress';

/** Starts task (see useLongTask), and shows its progress while it runs. */
export default function TaskRow({
  icon,
  title,
  progressLabel,
  task,
  disabled,
}) {
  if (task.isPending) {
    return <TaskProgress label={progressLabel} progress={task.progress} />;
  }
  return (
    <ListRow
      leading={<RowIcon icon={icon} />}
      title={title}
      tone={disabled ? 'textMuted' : 'text'}
      disabled={disabled}
      onPress={task.start}
    />
  );
}
