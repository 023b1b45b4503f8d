import {writeFile} from 'node:fs/promises';
import sharp from 'sharp';

const MAX_INPUT_PIXELS = 50_000_000;
// An A4 page at 200 dpi. Limiting the area, not a side, keeps a long receipt legible.
const MAX_OUTPUT_PIXELS = 4_000_000;

const JPEG_QUALITY = 85;

// Two conversions of the first size, or one of the second, fit in 600 MiB with the server.
const LARGE_MEMORY_BYTES = 110_000_000;
const MAX_MEMORY_BYTES = 360_000_000;
// The most input rows that libvips was measured to hold during a resize.
const BUFFERED_ROW_COUNT = 2200;

// Each upload is decoded once, so libvips' operation cache would only hold memory.
sharp.cache(false);
sharp.concurrency(1);
// Bytes of any other format, SVG included, never reach a decoder.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: [
    'VipsForeignLoadJpegFile',
    'VipsForeignLoadPngFile',
    'VipsForeignLoadWebpFile',
  ],
});

/** Returns the bytes per pixel that the decoder holds for the whole image, or 0 if it streams. */
function getDecoderPixelBytes({format, isProgressive}, pixelBytes) {
  if (format === 'webp') {
    return 4;
  }
  if (!isProgressive) {
    return 0;
  }
  // A JPEG is held as 16-bit coefficients.
  return format === 'jpeg' ? pixelBytes * 2 : pixelBytes;
}

function estimateMemoryBytes(metadata) {
  const {width, height, channels, depth} = metadata;
  const pixelBytes = channels * (depth === 'ushort' ? 2 : 1);
  return (
    width *
    (height * getDecoderPixelBytes(metadata, pixelBytes) +
      BUFFERED_ROW_COUNT * pixelBytes)
  );
}

/** Returns an upright JPEG without metadata. */
function encodeImage(image, {width, height}) {
  const scale = Math.min(1, Math.sqrt(MAX_OUTPUT_PIXELS / (width * height)));
  return image
    .autoOrient()
    .resize({width: Math.floor(width * scale)})
    .flatten({background: 'white'})
    .jpeg({quality: JPEG_QUALITY})
    .toBuffer();
}

async function convertImage(inputPath, isLargeAllowed) {
  // Some phone cameras write JPEG files that decode with a harmless warning.
  const image = sharp(inputPath, {failOn: 'error', limitInputPixels: false});
  const metadata = await image.metadata();
  const memoryBytes = estimateMemoryBytes(metadata);
  if (metadata.width * metadata.height > MAX_INPUT_PIXELS) {
    return {error: 'Use a photo of 50 megapixels or less.'};
  }
  if (memoryBytes > MAX_MEMORY_BYTES) {
    return {error: 'This photo is too large to open. Use a smaller copy.'};
  }
  if (!isLargeAllowed && memoryBytes > LARGE_MEMORY_BYTES) {
    return {isLarge: true};
  }
  return {content: await encodeImage(image, metadata.autoOrient)};
}

/**
 * Returns `{byteCount}` once the file is flushed to disk, the user's `{error}`,
 * or `{isLarge: true}` for an image that needs `isLargeAllowed`.
 */
export default async function convertImageFile({
  inputPath,
  outputPath,
  isLargeAllowed,
}) {
  const {content, ...result} = await convertImage(
    inputPath,
    isLargeAllowed,
  ).catch(() => ({
    error: 'Use a JPEG, PNG or WebP photo that is not damaged.',
  }));
  if (!content) {
    return result;
  }
  await writeFile(outputPath, content, {flush: true, mode: 0o600});
  return {byteCount: content.length};
}
