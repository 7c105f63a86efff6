/** Unless asked not to, a browser that is short of room may clear a site's data. Only secure pages can ask. */
export function askToKeepStorage(): void {
  navigator.storage?.persist().catch(() => undefined);
}
