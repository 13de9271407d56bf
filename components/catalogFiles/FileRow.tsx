import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import type { CatalogDraft } from '@/lib/catalogFiles/useCatalogImport';

type FileRowProps = { draft: CatalogDraft; isDisabled: boolean; onChangeFile(): void };

export function FileRow({ draft, isDisabled, onChangeFile }: FileRowProps) {
  const { t } = useTranslation();
  const sheetName = draft.preview.sheet_name;
  return (
    <Row
      icon="document-text"
      title={draft.file.name}
      subtitle={sheetName ? t('catalogFiles.onlySheet', { name: sheetName }) : undefined}
      trailing={
        <Button isCompact variant="subtle" title={t('common.change')} isDisabled={isDisabled} onPress={onChangeFile} />
      }
    />
  );
}
