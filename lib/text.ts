/** Joins the parts of a caption, and skips the empty ones. */
export function joinParts(...parts: (string | 0 | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns an E.164 number as it is typed in Egypt: 01001234567. */
export function toNationalNumber(phone: string | null | undefined): string {
  return phone?.replace(/^\+20/, '0') ?? '';
}

/** Removes the padding of a GTIN-14, leaving the digits that are printed on the pack. */
export function formatBarcode(gtin: string): string {
  return gtin.replace(/^0{6}(?=\d{8}$)|^0{1,2}(?=\d{12,13}$)/, '');
}

/** Gives each line the direction of its own first letter, so that punctuation stays in place in either language. */
export function isolateLines(text: string): string {
  return text.replace(/^.+$/gm, '\u2068$&\u2069');
}
