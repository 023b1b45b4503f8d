import {writeFile} from 'node:fs/promises';
import sharp from 'sharp';

const MAX_INPUT_PIXELS = 50_000_000;
// An A4 page at 200 dpi. Limiting the area, not a side, keeps a long receipt legible.
const MAX_OUTPUT_PIXELS = 4_000_000;
// The row buffers of a resize grow with the width.
const MAX_INPUT_WIDTH = 20_000;
const JPEG_QUALITY = 85;

const LARGE_DECODER_BYTES = 24_000_000;
const MAX_DECODER_BYTES = 300_000_000;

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

/** Returns the memory of a decoder that holds the whole image, as one of a progressive image must. */
function estimateDecoderBytes({format, width, height, channels, depth}) {
  // A JPEG is held as 16-bit coefficients.
  const bytesPerSample = format === 'jpeg' || depth === 'ushort' ? 2 : 1;
  return width * height * channels * bytesPerSample;
}

function findSizeError(metadata) {
  const {width, height, isProgressive} = metadata;
  if (width * height > MAX_INPUT_PIXELS) {
    return 'Use a photo of 50 megapixels or less.';
  }
  return width > MAX_INPUT_WIDTH ||
    (isProgressive && estimateDecoderBytes(metadata) > MAX_DECODER_BYTES)
    ? 'This photo is too large to open. Use a smaller copy.'
    : null;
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
  const error = findSizeError(metadata);
  if (error) {
    return {error};
  }
  if (!isLargeAllowed && estimateDecoderBytes(metadata) > LARGE_DECODER_BYTES) {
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
