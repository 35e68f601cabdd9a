import sharp from 'sharp';

const LINE_COUNT = 12;

/** A portrait JPEG that resembles a till receipt. */
export async function createReceiptPhoto() {
  const lines = Array.from({ length: LINE_COUNT }, (_, index) => {
    const y = 160 + index * 44;
    return `<rect x="150" y="${y}" width="${110 + ((index * 37) % 90)}" height="12"/>
      <rect x="400" y="${y}" width="50" height="12"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
    <rect width="600" height="800" fill="#8a6a4a"/>
    <rect x="120" y="40" width="360" height="720" fill="#fafaf5"/>
    <g fill="#555"><rect x="210" y="80" width="180" height="26"/>${lines.join('')}</g></svg>`;
  const buffer = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  return { name: 'receipt.jpg', mimeType: 'image/jpeg', buffer };
}
