/** Request options that send `form` in place of `body`, whose serializer would turn React Native's file descriptor into JSON. */
export function buildMultipartOptions(form: FormData) {
  return { bodySerializer: () => form, headers: { 'Content-Type': 'multipart/form-data' } };
}
