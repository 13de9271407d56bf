/** Gives each line the direction of its own first letter, so that punctuation stays in place in either language. */
export function isolateLines(text: string): string {
  return text.replace(/^.+$/gm, '\u2068$&\u2069');
}
