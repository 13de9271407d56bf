import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Picture } from '@/components/ui/Illustration';
import { Row, RowGroup } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import type { MedicalServiceOut } from '@/lib/api/generated';
import { BOOKING_KINDS, KIND_ILLUSTRATIONS } from '@/lib/bookings/kinds';
import { useFormatter } from '@/lib/i18n/format';
import { joinParts } from '@/lib/text';

type ServiceSectionsProps = {
  services: MedicalServiceOut[];
  /** Shown below each price. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  onPress(service: MedicalServiceOut): void;
};

/** The services, in one section for each kind. */
export function ServiceSections({ services, trailing, isDisabled, onPress }: ServiceSectionsProps) {
  const { t } = useTranslation();
  const { pickName, formatMoney } = useFormatter();

  function describeService({ specialty, has_home_visit }: MedicalServiceOut): string {
    return joinParts(specialty && t(`bookings.specialties.${specialty}`), has_home_visit && t('bookings.homeVisit'));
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
              trailing={
                <View className="items-end">
                  <Text weight="black">{formatMoney(service.price_egp)}</Text>
                  {trailing}
                </View>
              }
              disabled={isDisabled}
              onPress={() => onPress(service)}
            />
          ))}
        </RowGroup>
      </Fragment>
    );
  });
}
