import sharp from 'sharp';

/** Returns a sharp pipeline of a plain image. */
export function createImage({width = 64, height = 48} = {}) {
  return sharp({create: {width, height, channels: 3, background: '#c7d2fe'}});
}

export function createJpeg(size) {
  return createImage(size).jpeg().toBuffer();
}
