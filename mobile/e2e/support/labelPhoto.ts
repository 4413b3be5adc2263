import type { Phone } from './Phone';

/** Draws `lines` as the slightly tilted ingredient panel of a pack, and gives it to the scanner. */
export async function pickLabelPhoto(phone: Phone, lines: string[]) {
  const dataUrl = await phone.page.evaluate((textLines) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 700 });
    const context = canvas.getContext('2d')!;
    context.fillStyle = 'linen';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.rotate(0.01);
    context.fillStyle = 'darkslategray';
    context.font = '38px sans-serif';
    textLines.forEach((line, index) => context.fillText(line, 70, 110 + index * 58));
    return canvas.toDataURL('image/jpeg');
  }, lines);
  const buffer = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  await phone.pickFile('Choose photo', { name: 'label.jpg', mimeType: 'image/jpeg', buffer });
}
