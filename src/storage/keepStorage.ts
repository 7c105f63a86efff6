/** A phone never clears an app's data to make room. See the web twin. */
export function askToKeepStorage(): void {}
