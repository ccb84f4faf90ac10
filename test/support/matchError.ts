/** For `toThrow`: matches an error by its `code`. */
export function matchError(code: string) {
  return expect.objectContaining({ code });
}
