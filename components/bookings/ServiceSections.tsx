import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Picture } from '@/components/ui/Illustration';
import { Row, RowGroup } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { MedicalServiceOut } from '@/lib/api/generated';
import { BOOKING_KINDS, KIND_ILLUSTRATIONS } from '@/lib/bookings/kinds';
import { useFormatter } from '@/lib/i18n/format';
import { joinParts } from '@/lib/text';

type ServiceSectionsProps = {
  services: MedicalServiceOut[];
  trailing?: ReactNode;
  isDisabled?: boolean;
  onPress(service: MedicalServiceOut): void;
};

/** The services, in one section for each kind. */
export function ServiceSections({ services, trailing, isDisabled, onPress }: ServiceSectionsProps) {
  const { t } = useTranslation();
  const { pickName, formatMoney } = useFormatter();

  function describeService({ price_egp, specialty, has_home_visit }: MedicalServiceOut): string {
    const details = [specialty && t(`bookings.specialties.${specialty}`), has_home_visit && t('bookings.homeVisit')];
    return joinParts(formatMoney(price_egp), ...details);
  }

  return BOOKING_KINDS.map((kind) => {
    const kindServices = services.filter((service) => service.kind === kind);
    if (kindServices.length === 0) return null;
    return (
      <Fragment key={kind}>
        <SectionTitle title={t(`bookings.kinds.${kind}`)} />
        <RowGroup>
          {kindServices.map((service) => (
            <Row
              key={service.id}
              leading={<Picture illustration={KIND_ILLUSTRATIONS[kind]} size={44} />}
              title={pickName(service)}
              subtitle={describeService(service)}
              trailing={trailing}
              disabled={isDisabled}
              onPress={() => onPress(service)}
            />
          ))}
        </RowGroup>
      </Fragment>
    );
  });
}
