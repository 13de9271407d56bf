import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useCurrentVendor } from '@/lib/account/staffVendor';
import { useCatalogImport } from '@/lib/catalogFiles/useCatalogImport';
import { goBack } from '@/lib/navigation';

import { FileRow } from './FileRow';
import { MappingStep } from './MappingStep';
import { PreviewStep } from './PreviewStep';
import { ReportView } from './ReportView';
import { StartStep } from './StartStep';

export function CatalogImportScreen() {
  const { t } = useTranslation();
  const { draft, pickFile, previewMutation, importMutation } = useCatalogImport(useCurrentVendor().id);
  const mappingEditor = useDisclosure();
  const { discardSheet } = useDiscardGuard(draft !== null && !importMutation.isSuccess);

  function changeFile(): void {
    mappingEditor.close();
    void pickFile();
  }

  function renderStep() {
    if (!draft) {
      return <StartStep isReading={previewMutation.isPending} error={previewMutation.error} onPickFile={changeFile} />;
    }
    if (importMutation.data) {
      return (
        <ReportView
          report={importMutation.data}
          isSaved
          footer={<Button title={t('catalogFiles.done')} onPress={goBack} />}
        />
      );
    }
    const isBusy = previewMutation.isPending || importMutation.isPending;
    const fileRow = <FileRow draft={draft} isDisabled={isBusy} onChangeFile={changeFile} />;
    if (!draft.preview.report || mappingEditor.isOpen) {
      return (
        <MappingStep
          draft={draft}
          fileRow={fileRow}
          isSubmitting={isBusy}
          onBack={mappingEditor.isOpen ? mappingEditor.close : goBack}
          onSubmit={(mapping) =>
            previewMutation.mutate({ file: draft.file, mapping }, { onSuccess: mappingEditor.close })
          }
        />
      );
    }
    return (
      <PreviewStep
        columns={draft.preview.columns}
        report={draft.preview.report}
        fileRow={fileRow}
        isSubmitting={isBusy}
        onEditMapping={mappingEditor.open}
        onConfirm={() => importMutation.mutate(draft)}
      />
    );
  }

  return (
    <>
      {renderStep()}
      {discardSheet}
    </>
  );
}
