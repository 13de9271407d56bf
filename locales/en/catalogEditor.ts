export const catalogEditor = {};

export const catalogEditorErrors = {
  duplicate_barcode: 'Another product already has this barcode.',
  duplicate_section_name: 'You already have a section with this name.',
  section_not_empty: 'This section has products. Choose where they should go.',
};
