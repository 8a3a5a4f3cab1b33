export function sharePdf(href: string, download: string): Promise<void> {
  Object.assign(document.createElement('a'), { href, download }).click();
  return Promise.resolve();
}
