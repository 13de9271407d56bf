import { useState } from 'react';

import { translateError } from '@/lib/api/errors';
import {
  type CatalogColumn,
  type CatalogImportPreview,
  importCatalog,
  previewCatalogImport,
} from '@/lib/api/generated';
import { buildMultipartOptions } from '@/lib/api/multipart';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useServices } from '@/lib/services';
import type { LocalFile } from '@/lib/services/files';
import { showToast } from '@/lib/toast';

const UPLOAD_TIMEOUT_MS = 300_000;

type Upload = { file: LocalFile; mapping: CatalogColumn[] };

export type CatalogDraft = Upload & { preview: CatalogImportPreview };

/** The state of one import: pick a file, preview it under any number of mappings, then confirm. */
export function useCatalogImport(vendorId: string) {
  const { files } = useServices();
  const [draft, setDraft] = useState<CatalogDraft | null>(null);

  async function buildRequest({ file, mapping }: Upload) {
    const form = new FormData();
    mapping.forEach((column) => form.append('mapping', column));
    await files.appendFile(form, 'file', file);
    return {
      path: { vendor_id: vendorId },
      ...buildMultipartOptions(form),
      body: { file: new Blob() },
      timeout: UPLOAD_TIMEOUT_MS,
    };
  }

  const previewMutation = useApiMutation({
    mutationFn: async (upload: Upload) => (await previewCatalogImport(await buildRequest(upload))).data,
    onSuccess: (preview, { file }) => setDraft({ file, preview, mapping: preview.columns.map(({ column }) => column) }),
    onError(error) {
      // Without a draft, the start step shows the error in place.
      if (draft) showToast(translateError(error), 'danger');
    },
  });
  const importMutation = useApiMutation({
    mutationFn: async (upload: Upload) => (await importCatalog(await buildRequest(upload))).data,
    invalidates: ['catalog'],
  });

  async function pickFile(): Promise<void> {
    const file = await files.pickFile();
    if (!file) return;
    setDraft(null);
    importMutation.reset();
    previewMutation.mutate({ file, mapping: [] });
  }

  return { draft, pickFile, previewMutation, importMutation };
}
