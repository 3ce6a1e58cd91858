import sharp, { type Sharp } from 'sharp';

export async function toPhotoFile(image: Sharp, name = 'photo.jpg') {
  return { name, mimeType: 'image/jpeg', buffer: await image.jpeg().toBuffer() };
}

export function createPhotoFile({ width = 640, height = 480, background = 'teal' } = {}) {
  return toPhotoFile(sharp({ create: { width, height, channels: 3, background } }));
}

export async function downloadImage(url: string) {
  return sharp(await (await fetch(url)).arrayBuffer());
}
