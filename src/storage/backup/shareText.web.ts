/** Downloads the text as a file. */
export async function shareText(fileName: string, text: string): Promise<void> {
  const href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}
