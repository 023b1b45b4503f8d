// `node dev/generateIcons.js`: renders the mark into the Android and iOS projects.
import {mkdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {lightTheme} from '../src/theme/tokens.js';

const PROJECT_ROOT = path.join(import.meta.dirname, '..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Tallyday/Images.xcassets';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const LAUNCH_MARK_SIZE = 96;

const {colors} = lightTheme;
const mark = JSON.parse(
  await readFile(path.join(PROJECT_ROOT, 'src/assets/brandMark.json')),
);

/** `margin` and `cornerRadius` are in the mark's own units. */
function renderMark(
  pixelSize,
  {margin = 0, cornerRadius = mark.cornerRadius, fill = colors.button} = {},
) {
  const viewBoxSize = mark.size + 2 * margin;
  return sharp(
    Buffer.from(`
      <svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
        viewBox="${-margin} ${-margin} ${viewBoxSize} ${viewBoxSize}">
        <rect width="${mark.size}" height="${mark.size}" rx="${cornerRadius}" fill="${fill}"/>
        <path d="${mark.path}" stroke="${colors.onButton}"
          stroke-width="${mark.strokeWidth}" stroke-linecap="round"/>
      </svg>`),
  );
}

async function writePng(relativePath, image) {
  const filePath = path.join(PROJECT_ROOT, relativePath);
  await mkdir(path.dirname(filePath), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(filePath);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const iconPrefix = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
  await writePng(`${iconPrefix}.png`, renderMark(48 * scale, {margin: 3}));
  // A launcher shows the central 72 dp of an adaptive icon's 108 dp layer.
  await writePng(
    `${iconPrefix}_foreground.png`,
    renderMark(108 * scale, {margin: mark.size / 4, fill: 'none'}),
  );
  await writePng(
    `${ANDROID_RESOURCES}/drawable-${density}/launch_mark.png`,
    renderMark(LAUNCH_MARK_SIZE * scale),
  );
}

// iOS rounds the corners itself, and the App Store rejects an alpha channel.
await writePng(
  `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
  renderMark(1024, {cornerRadius: 0}).removeAlpha(),
);
// iOS draws the background of the dark variant.
await writePng(
  `${IOS_ASSETS}/AppIcon.appiconset/AppIconDark.png`,
  renderMark(1024, {fill: 'none'}),
);
for (const scale of [2, 3]) {
  await writePng(
    `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    renderMark(LAUNCH_MARK_SIZE * scale),
  );
}
