import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';

export function useRemindersQuery() {
  return useQuery({
    queryKey: ['reminders'],
    queryFn: useServices().reminders.list,
    meta: { tableNames: ['reminders'] },
  });
}

/** The query of services.reminders.getStatus, which useAppLifecycle also refreshes on foreground. */
export function useNotificationStatusQuery() {
  return useQuery({
    queryKey: ['notificationStatus'],
    queryFn: useServices().reminders.getStatus,
    // Enabling a reminder or the running notification may have granted the permission.
    meta: { tableNames: ['reminders', 'deviceState'] },
  });
}
