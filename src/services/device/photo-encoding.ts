import { MAX_PHOTO_MEGAPIXELS } from '@domain/limits';
import type { PlaceImage } from '@domain/schemas/place';
import { randomUUID } from 'expo-crypto';
import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';
import type { FileStore } from '../contracts/file-store';
import { Failure } from '../failure';

interface SourceImage {
  uri: string;
  width: number;
  height: number;
}

interface EncodingTarget {
  maxEdge: number;
  maxBytes: number;
}

/** A place photo uploads as `full` plus `thumbnail`: at most 500 KB together. */
export const ENCODING_TARGETS = {
  full: { maxEdge: 1600, maxBytes: 430_000 },
  thumbnail: { maxEdge: 560, maxBytes: 70_000 },
} as const satisfies Record<string, EncodingTarget>;

const JPEG_QUALITY = 0.72;
const BYTES_PER_BASE64_CHARACTER = 0.75;

/** Decoding applies the EXIF orientation, and encoding writes no metadata. */
async function renderJpeg(uri: string, maxEdge: number): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  const upright = await context.renderAsync();
  const scale = Math.min(1, maxEdge / Math.max(upright.width, upright.height));
  const scaleEdge = (edge: number): number => Math.max(1, Math.round(edge * scale));
  const scaled = await context
    .resize({ width: scaleEdge(upright.width), height: scaleEdge(upright.height) })
    .renderAsync();
  const result = await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  for (const nativeObject of [scaled, upright, context]) nativeObject.release();
  return result;
}

/** Returns an upright JPEG without metadata, scaled down until it fits `target`. */
export async function encodePhoto(source: SourceImage, target: EncodingTarget): Promise<SourceImage> {
  if (source.width * source.height > MAX_PHOTO_MEGAPIXELS * 1e6) throw new Failure('photo_too_large');
  const {
    uri,
    width,
    height,
    base64 = '',
  } = await renderJpeg(source.uri, target.maxEdge).catch((cause: unknown) => {
    throw new Failure('photo_unreadable', { cause });
  });
  const byteCount = base64.length * BYTES_PER_BASE64_CHARACTER;
  if (byteCount <= target.maxBytes) return { uri, width, height };
  // File size is roughly proportional to area.
  const maxEdge = 0.95 * Math.max(width, height) * Math.sqrt(target.maxBytes / byteCount);
  return encodePhoto(source, { ...target, maxEdge });
}

/** Encodes both versions of a place photo into `directory`. The URLs of the result are file store paths. */
export async function storePlacePhoto(
  fileStore: FileStore,
  directory: string,
  source: SourceImage,
): Promise<PlaceImage> {
  const full = await encodePhoto(source, ENCODING_TARGETS.full);
  const thumbnail = await encodePhoto(full, ENCODING_TARGETS.thumbnail);
  const basePath = `${directory}/${randomUUID()}`;
  const image = {
    url: `${basePath}.jpg`,
    thumbnailUrl: `${basePath}-thumbnail.jpg`,
    width: full.width,
    height: full.height,
  };
  await fileStore.saveFile(image.url, full.uri);
  await fileStore.saveFile(image.thumbnailUrl, thumbnail.uri);
  return image;
}
