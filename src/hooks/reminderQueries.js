import { useQuery } from '@tanstack/react-query';
import { REMINDER_CHANNEL_ID } from '../constants/notificationChannels';
import { useServices } from '../context/ServicesContext';

export function useRemindersQuery() {
  return useQuery({
    queryKey: ['reminders'],
    queryFn: useServices().reminders.list,
    meta: { tableNames: ['reminders'] },
  });
}

/** The query of services.reminders.getStatus, which useAppLifecycle also refreshes on foreground. */
export function useNotificationStatusQuery(channelId = REMINDER_CHANNEL_ID) {
  const services = useServices();
  return useQuery({
    queryKey: ['notificationStatus', channelId],
    queryFn: () => services.reminders.getStatus(channelId),
    // Enabling a reminder or the running notification may have granted the permission.
    meta: { tableNames: ['reminders', 'deviceState'] },
  });
}
