import {readFile, writeFile} from 'node:fs/promises';
import sharp from 'sharp';

const MAX_PIXELS = 50_000_000;
const JPEG_QUALITY = 85;

// Each upload is decoded once, so libvips' operation cache would only hold memory.
sharp.cache(false);
// Bytes of any other format, SVG included, never reach a decoder.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: [
    'VipsForeignLoadJpegBuffer',
    'VipsForeignLoadPngBuffer',
    'VipsForeignLoadWebpBuffer',
  ],
});

/** Returns `{content}`, an upright JPEG without metadata, or the user's `{error}`. */
async function reencodeImage(buffer) {
  try {
    // Some phone cameras write JPEG files that decode with a harmless warning.
    const image = sharp(buffer, {failOn: 'error', limitInputPixels: false});
    const {width, height} = await image.metadata();
    if (width * height > MAX_PIXELS) {
      return {error: 'Use a photo of 50 megapixels or less.'};
    }
    const content = await image
      .autoOrient()
      .flatten({background: 'white'})
      .jpeg({quality: JPEG_QUALITY})
      .toBuffer();
    return {content};
  } catch {
    return {error: 'Use a JPEG, PNG or WebP photo that is not damaged.'};
  }
}

/** Returns the user's error message, or null once the file is flushed to disk. */
export default async function convertImageFile({inputPath, outputPath}) {
  const {content, error = null} = await reencodeImage(
    await readFile(inputPath),
  );
  if (content) {
    await writeFile(outputPath, content, {flush: true, mode: 0o600});
  }
  return error;
}
