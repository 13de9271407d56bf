import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { ChoiceRow, Row, RowGroup } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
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
};

export function MappingStep({ draft, fileRow, isSubmitting, onSubmit }: MappingStepProps) {
  const { t } = useTranslation();
  const [mapping, setMapping] = useState(draft.mapping);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const sheet = useDisclosure();
  const missingColumn = getMissingColumn(mapping);
  const { columns } = draft.preview;

  function getHeader(index: number): string {
    return columns[index]?.header || t('catalogFiles.columnNumber', { number: index + 1 });
  }

  return (
    <ScrollScreen
      header={<Header title={t('catalogFiles.mappingTitle')} />}
      footer={
        <Button
          title={t(missingColumn ? `catalogFiles.missing.${missingColumn}` : 'catalogFiles.showPreview')}
          isDisabled={missingColumn !== null}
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
