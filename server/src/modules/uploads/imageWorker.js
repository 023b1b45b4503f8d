import sharp from 'sharp';
import {ValidationError} from '../../lib/errors.js';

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

function throwUnreadableImage() {
  throw new ValidationError({
    file: 'Use a JPEG, PNG or WebP photo that is not damaged.',
  });
}

/** Returns the image in `buffer` as an upright JPEG without metadata. */
export async function reencodeImage(buffer) {
  if (buffer.length === 0) {
    throwUnreadableImage();
  }
  // Some phone cameras write JPEG files that decode with a harmless warning.
  const image = sharp(buffer, {failOn: 'error', limitInputPixels: false});
  const {width, height} = await image.metadata().catch(throwUnreadableImage);
  if (width * height > MAX_PIXELS) {
    throw new ValidationError({file: 'Use a photo of 50 megapixels or less.'});
  }
  return image
    .autoOrient()
    .flatten({background: 'white'})
    .jpeg({quality: JPEG_QUALITY})
    .toBuffer()
    .catch(throwUnreadableImage);
}
