const ZERO_WIDTH_SPACE = '\u200b';

/** Every `@` and run of slashes, and every dot that is not the last of its address. */
const BREAK_POINT_PATTERN = /@|\/+|\.(?=\S*[.@]\w)/g;

/** Lets an email address, URL or package name wrap between its parts instead of mid-word. */
export function addLineBreakHints(text: string): string {
  return text.replace(BREAK_POINT_PATTERN, `${ZERO_WIDTH_SPACE}$&`);
}
