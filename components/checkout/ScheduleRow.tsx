import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { ChoiceRow, Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { ChipsSkeleton } from '@/components/ui/Skeleton';
import type { Disclosure } from '@/hooks/useDisclosure';
import type { Quote } from '@/lib/api/generated';
import type { OrderContent } from '@/lib/checkout/content';
import { useScheduleTimesQuery } from '@/lib/checkout/queries';
import { getCairoDate, useFormatter } from '@/lib/i18n/format';

type TimeProps = { value: string | null; onChange(scheduledAt: string | null): void };

export function ScheduleRow({
  content,
  quote,
  sheet,
  value,
  onChange,
}: TimeProps & { content: OrderContent; quote: Quote; sheet: Disclosure }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const immediate = quote.is_vendor_closed
    ? { title: t('checkout.closedNow'), subtitle: t('checkout.closedHint') }
    : {
        title: t('checkout.asSoonAsPossible'),
        subtitle: t('checkout.arrivesIn', { duration: t('units.minutes', { count: quote.eta_min }) }),
      };

  function chooseTime(scheduledAt: string | null): void {
    onChange(scheduledAt);
    sheet.close();
  }

  return (
    <>
      <Row
        icon="time"
        {...(value ? { title: formatDayAndTime(value), subtitle: t('checkout.scheduled') } : immediate)}
        trailing={<Badge tone="brand" label={t('common.change')} />}
        onPress={sheet.open}
      />
      <Sheet title={t('checkout.timeTitle')} isOpen={sheet.isOpen} onClose={sheet.close}>
        {quote.is_vendor_closed ? (
          <Notice icon="moon" message={t('errors.vendor_closed')} />
        ) : (
          <ChoiceRow icon="flash" {...immediate} isSelected={value === null} onPress={() => chooseTime(null)} />
        )}
        <SectionTitle title={t('checkout.scheduleTitle')} />
        <ScheduleTimes content={content} value={value} onChange={chooseTime} />
      </Sheet>
    </>
  );
}

function ScheduleTimes({ content, value, onChange }: TimeProps & { content: OrderContent }) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatter();
  const timesQuery = useScheduleTimesQuery(content);
  const [chosenDate, setChosenDate] = useState(value && getCairoDate(value));
  return (
    <QueryContent query={timesQuery} skeleton={<ChipsSkeleton rowCount={5} />}>
      {(times) => {
        const dates = [...new Set(times.map(getCairoDate))];
        const shownDate = dates.find((date) => date === chosenDate) ?? dates[0];
        if (!shownDate) return <Notice message={t('checkout.noTimes')} />;
        return (
          <>
            <ChoiceChips
              layout="scroll"
              options={dates}
              value={shownDate}
              getLabel={formatDay}
              onChange={setChosenDate}
            />
            <ChoiceChips
              layout="grid"
              options={times.filter((time) => getCairoDate(time) === shownDate)}
              value={value}
              getLabel={formatTime}
              onChange={onChange}
            />
          </>
        );
      }}
    </QueryContent>
  );
}
