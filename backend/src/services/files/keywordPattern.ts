/** Compiles regular expressions, separated by white space, into one that matches any of them. */
export const compilePattern = (alternatives: string) =>
  new RegExp(alternatives.trim().split(/\s+/).join('|'));
