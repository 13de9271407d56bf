import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '@/hooks/usePermission';
import { listChronicMedicinesOptions } from '@/lib/api/queries';
import { buildReminders, REMINDER_GROUP } from '@/lib/medicines/reminders';
import { useServices } from '@/lib/services';

/** Keeps the phone's scheduled reminders equal to the account's medicines, which restores them on a new phone. */
export function MedicineReminders() {
  const { t } = useTranslation();
  const { localNotifications } = useServices();
  const { status } = usePermission(localNotifications.permission);
  const { data: medicines } = useQuery(listChronicMedicinesOptions());

  useEffect(() => {
    // `status` is a dependency because iOS drops a notification that was scheduled without the permission.
    if (medicines && status) void localNotifications.replaceReminders(REMINDER_GROUP, buildReminders(medicines, t));
  }, [localNotifications, medicines, status, t]);

  return null;
}
