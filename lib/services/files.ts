export type LocalFile = { uri: string; name: string };

type FileContent = { name: string; mimeType: string; bytes: Uint8Array<ArrayBuffer> };

export type FileService = {
  /** Opens the system file picker, which needs no permission. Resolves to null when the user cancels. */
  pickFile(): Promise<LocalFile | null>;
  /** Appends the file to `form` under `fieldName`. */
  appendFile(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
  /** Opens the share sheet, from which the user saves, opens or sends the file. */
  shareFile(content: FileContent): Promise<void>;
};
