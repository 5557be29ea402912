// Writes every icon and splash image of the iOS, Android and web apps from domain/src/brand.ts.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { BRAND_COLORS } from '@putlog/domain';
import sharp from 'sharp';
import { drawSvg, drawVectorDrawable } from './drawMark.mjs';

const ANDROID_LAUNCHER_PIXELS = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const IOS_LAUNCH_MARK_POINTS = 120;

/** With `isOpaque`, yellow fills the whole square, for platforms that apply their own mask. */
function renderPng(pixelSize, { isOpaque = false, padding } = {}) {
  return sharp(Buffer.from(drawSvg({ padding })))
    .resize(pixelSize, pixelSize)
    .flatten(isOpaque && { background: BRAND_COLORS.yellow })
    .png({ compressionLevel: 9 })
    .toBuffer();
}

function formatAssetContents(contents) {
  return `${JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2)}\n`;
}

function formatColorSet(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((component) => `0x${component}`);
  const color = { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } };
  return formatAssetContents({ colors: [{ idiom: 'universal', color }] });
}

function formatAndroidColors() {
  const colors = Object.entries(BRAND_COLORS).map(
    ([name, value]) => `    <color name="brand_${name}">${value}</color>\n`,
  );
  return `<resources>\n${colors.join('')}</resources>\n`;
}

const filesByDirectory = {
  'web/public': {
    'favicon.svg': drawSvg(),
    'apple-touch-icon.png': renderPng(180, { isOpaque: true }),
    'icon-192.png': renderPng(192),
    'icon-512.png': renderPng(512),
    'icon-maskable-512.png': renderPng(512, { isOpaque: true, padding: 6 }),
  },
  'android/app/src/main/res': {
    'values/colors.xml': formatAndroidColors(),
    // The launcher may crop to the central 66 dp circle, and the splash screen to 192 dp.
    'drawable/ic_launcher_foreground.xml': drawVectorDrawable({ sizeDp: 108, padding: 19 }),
    'drawable/splash_mark.xml': drawVectorDrawable({ sizeDp: 288, padding: 45, hasTile: true }),
    'drawable/ic_notification.xml': drawVectorDrawable({
      sizeDp: 24,
      padding: -9,
      strokeColor: '#FFFFFF',
    }),
    ...Object.fromEntries(
      Object.entries(ANDROID_LAUNCHER_PIXELS).map(([density, pixelSize]) => [
        `mipmap-${density}/ic_launcher.png`,
        renderPng(pixelSize, { padding: 3 }),
      ]),
    ),
  },
  'ios/Putlog/Images.xcassets': {
    'AppIcon.appiconset/AppIcon.png': renderPng(1024, { isOpaque: true }),
    'AppIcon.appiconset/Contents.json': formatAssetContents({
      images: [{ filename: 'AppIcon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' }],
    }),
    'LaunchBackground.colorset/Contents.json': formatColorSet(BRAND_COLORS.navy),
    'LaunchMark.imageset/LaunchMark@2x.png': renderPng(2 * IOS_LAUNCH_MARK_POINTS),
    'LaunchMark.imageset/LaunchMark@3x.png': renderPng(3 * IOS_LAUNCH_MARK_POINTS),
    'LaunchMark.imageset/Contents.json': formatAssetContents({
      images: ['2x', '3x'].map((scale) => ({
        filename: `LaunchMark@${scale}.png`,
        idiom: 'universal',
        scale,
      })),
    }),
  },
};

for (const [directory, files] of Object.entries(filesByDirectory)) {
  for (const [fileName, contents] of Object.entries(files)) {
    const outputPath = path.resolve(import.meta.dirname, '../..', directory, fileName);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, await contents);
  }
}
