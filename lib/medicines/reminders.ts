import type { TFunction } from 'i18next';

import type { ChronicMedicineOut } from '@/lib/api/generated';
import type { Reminder } from '@/lib/services/localNotifications';

export const REMINDER_GROUP = 'medicines';

/** Returns one reminder for each due time. It can appear on a locked screen, so it names no medicine. */
export function buildReminders(medicines: ChronicMedicineOut[], t: TFunction): Reminder[] {
  return [...new Set(medicines.map(({ remind_at }) => remind_at))].map((remindAt) => ({
    id: remindAt,
    date: new Date(remindAt),
    target: 'chronic_medicines',
    title: t('medicines.reminder.title'),
    body: t('medicines.reminder.body'),
  }));
}
