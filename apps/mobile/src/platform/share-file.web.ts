function save(href: string, download: string): Promise<void> {
  Object.assign(document.createElement('a'), { href, download }).click();
  return Promise.resolve();
}

export const sharePdf = save;

export function shareCsv(text: string, name: string): Promise<void> {
  return save(URL.createObjectURL(new Blob([text], { type: 'text/csv' })), name);
}
