export const catalogEditor = {};

export const catalogEditorErrors = {
  duplicate_barcode: 'فيه منتج تاني بنفس الباركود.',
  duplicate_section_name: 'عندك قسم بنفس الاسم.',
  section_not_empty: 'القسم ده فيه منتجات. اختار تتنقل فين.',
};
