import type { ReactNode } from 'react';

import { getCairoDate, useFormatter } from '@/lib/i18n/format';

import { SectionTitle } from './SectionTitle';

type DayHeadingProps = { createdAt: string; previousCreatedAt: string | undefined; action?: ReactNode };

/** Names the day above a list item. Renders nothing when the previous item is from the same day. */
export function DayHeading({ createdAt, previousCreatedAt, action }: DayHeadingProps) {
  const { formatDay } = useFormatter();
  if (previousCreatedAt && getCairoDate(previousCreatedAt) === getCairoDate(createdAt)) return null;
  return <SectionTitle title={formatDay(createdAt)} action={action} />;
}
