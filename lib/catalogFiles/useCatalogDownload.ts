import { exportCatalog, getCatalogTemplate } from '@/lib/api/generated';
import { getServerTime } from '@/lib/api/serverTime';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { getCairoDate } from '@/lib/i18n/format';
import { useServices } from '@/lib/services';

const DOWNLOAD_TIMEOUT_MS = 120_000;
const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export type CatalogDownload = 'catalog' | 'template';

/** Downloads the vendor's catalog or the empty template as XLSX, and opens the share sheet. */
export function useCatalogDownload(vendorId: string) {
  const { files } = useServices();
  return useApiMutation({
    async mutationFn(kind: CatalogDownload) {
      const downloadFile = kind === 'catalog' ? exportCatalog : getCatalogTemplate;
      const { data } = await downloadFile({
        path: { vendor_id: vendorId },
        responseType: 'arraybuffer',
        timeout: DOWNLOAD_TIMEOUT_MS,
      });
      const name = kind === 'catalog' ? `sabat-catalog-${getCairoDate(getServerTime())}.xlsx` : 'sabat-template.xlsx';
      await files.shareFile({ name, mimeType: XLSX_MIME_TYPE, bytes: new Uint8Array(data as ArrayBuffer) });
    },
  });
}
