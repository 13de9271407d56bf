import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { Disclosure } from '@/hooks/useDisclosure';
import { useVendorPath } from '@/lib/account/staffVendor';
import type { StaffSection } from '@/lib/api/generated';
import { deleteSectionMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useSections } from '@/lib/catalogEditor/useSections';
import { useFormatter } from '@/lib/i18n/format';

import { SectionChoices } from './SectionChoices';

/** Confirms the deletion, and asks which section receives the products. */
export function DeleteSectionSheet({ section, sheet }: { section: StaffSection; sheet: Disclosure }) {
  const { t } = useTranslation();
  const { pickName } = useFormatter();
  const path = { ...useVendorPath(), section_id: section.id };
  const hasProducts = section.product_count > 0;
  const otherSections = useSections().data?.filter(({ id }) => id !== section.id) ?? [];
  const destinations = hasProducts ? otherSections : [];
  const [chosenId, setChosenId] = useState<string>();
  const destinationId = chosenId ?? destinations[0]?.id;
  const deletion = useApiMutation({ ...deleteSectionMutation(), invalidates: ['catalog'], onSuccess: sheet.close });
  const sheetProps = {
    title: t('catalogEditor.deleteTitle', { name: pickName(section) }),
    isOpen: sheet.isOpen,
    onClose: sheet.close,
  };

  if (hasProducts && !destinationId) {
    return (
      <Sheet {...sheetProps}>
        <Notice message={t('catalogEditor.sections.onlySection')} />
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      message={t(hasProducts ? 'catalogEditor.sections.moveMessage' : 'catalogEditor.sections.deleteMessage')}
      confirmTitle={t('common.delete')}
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate({ path, query: { move_to: destinationId } })}
    >
      <SectionChoices sections={destinations} selectedId={destinationId} onSelect={({ id }) => setChosenId(id)} />
    </ConfirmSheet>
  );
}
