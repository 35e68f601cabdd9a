import type { Download, Files, PickedFile } from '../files';

const localAddresses: string[] = [];

function localAddressOf(blob: Blob) {
  const address = URL.createObjectURL(blob);
  localAddresses.push(address);
  return address;
}

export const toPickedFile = (blob: Blob, name: string): PickedFile => ({
  name,
  uri: localAddressOf(blob),
  appendTo: (form, field) => form.append(field, blob, name),
});

export const chooseFile = (attributes: Record<string, string> = {}) =>
  new Promise<File | null>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });

async function fetchCopy({ url, headers }: Download) {
  const reply = await fetch(url, { headers });
  if (!reply.ok) throw new Error(`The server answered ${reply.status}.`);
  return localAddressOf(await reply.blob());
}

export const files: Files = {
  async pick() {
    const file = await chooseFile();
    return file && toPickedFile(file, file.name);
  },
  async save(download) {
    const link = document.createElement('a');
    link.href = await fetchCopy(download);
    link.download = download.name;
    link.click();
  },
  fetchPicture: fetchCopy,
  forget: () => Promise.resolve(localAddresses.splice(0).forEach(url => URL.revokeObjectURL(url))),
};
