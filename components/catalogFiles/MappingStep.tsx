import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/forms/SubmitButton';
import { Badge } from '@/components/ui/Badge';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { ChoiceRow, Row, RowGroup } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { CatalogColumn } from '@/lib/api/generated';
import { assignColumn, getMissingColumn } from '@/lib/catalogFiles/mapping';
import type { CatalogDraft } from '@/lib/catalogFiles/useCatalogImport';
import { catalogFiles } from '@/locales/en/catalogFiles';

const COLUMNS = Object.keys(catalogFiles.columns) as CatalogColumn[];

type MappingStepProps = {
  draft: CatalogDraft;
  fileRow: ReactNode;
  isSubmitting: boolean;
  onSubmit(mapping: CatalogColumn[]): void;
  onBack(): void;
};

export function MappingStep({ draft, fileRow, isSubmitting, onSubmit, onBack }: MappingStepProps) {
  const { t } = useTranslation();
  const [mapping, setMapping] = useState(draft.mapping);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const sheet = useDisclosure();
  const missingColumn = getMissingColumn(mapping);
  const { columns } = draft.preview;
  useBackHandler(onBack);

  function getHeader(index: number): string {
    return columns[index]?.header || t('catalogFiles.columnNumber', { number: index + 1 });
  }

  return (
    <ScrollScreen
      header={<Header title={t('catalogFiles.mappingTitle')} onBack={onBack} />}
      footer={
        <SubmitButton
          title={t('catalogFiles.showPreview')}
          blocker={missingColumn ? t(`catalogFiles.missing.${missingColumn}`) : undefined}
          isLoading={isSubmitting}
          onPress={() => onSubmit(mapping)}
        />
      }
    >
      {fileRow}
      <Notice message={t('catalogFiles.mappingMessage')} />
      <RowGroup>
        {mapping.map((column, index) => (
          <Row
            key={index}
            title={getHeader(index)}
            subtitle={columns[index]?.samples.join(' · ')}
            disabled={isSubmitting}
            trailing={
              <Badge
                icon="chevron-down"
                tone={column === 'ignored' ? 'neutral' : 'success'}
                label={t(`catalogFiles.columns.${column}`)}
              />
            }
            onPress={() => {
              setSelectedIndex(index);
              sheet.open();
            }}
          />
        ))}
      </RowGroup>
      <Sheet title={getHeader(selectedIndex)} isOpen={sheet.isOpen} onClose={sheet.close}>
        <RowGroup>
          {COLUMNS.map((column) => (
            <ChoiceRow
              key={column}
              title={t(`catalogFiles.columns.${column}`)}
              isSelected={mapping[selectedIndex] === column}
              onPress={() => {
                setMapping(assignColumn(mapping, selectedIndex, column));
                sheet.close();
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </ScrollScreen>
  );
}
