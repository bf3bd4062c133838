// Renders assets/icon*.svg into the native projects. Run it after changing them: npx tsx scripts/icons.ts
import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp, { type Sharp } from 'sharp';

const ROOT = join(__dirname, '..');
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** Sizes in points, as the platforms lay them down. */
const ADAPTIVE_LAYER = 108;
const SPLASH = 288;
/** The silhouette fills its canvas, so as a launcher layer it needs a margin to stay in the safe zone. */
const SILHOUETTE_MARGIN = 26;

function draw(name: string, pixels: number): Sharp {
  return sharp(join(ROOT, 'assets', `${name}.svg`)).resize(pixels, pixels);
}

function iosImages(): [string, Sharp][] {
  // The App Store refuses an icon with an alpha channel.
  const icon = (): Sharp => draw('icon', 1024).removeAlpha();
  const splash = 'ios/Kiteday/Images.xcassets/SplashScreenLogo.imageset';
  return [
    ['ios/Kiteday/Images.xcassets/AppIcon.appiconset/icon.png', icon()],
    ['ios/KitedayWatch/Images.xcassets/AppIcon.appiconset/icon.png', icon()],
    [`${splash}/kite@2x.png`, draw('icon-foreground', SPLASH * 2)],
    [`${splash}/kite@3x.png`, draw('icon-foreground', SPLASH * 3)],
  ];
}

function androidImages([density, scale]: [string, number]): [string, Sharp][] {
  const launcher = `android/shared/src/main/res/mipmap-${density}/ic_launcher`;
  const drawable = `android/app/src/main/res/drawable-${density}`;
  const margin = SILHOUETTE_MARGIN * scale;
  const margins = { top: margin, bottom: margin, left: margin, right: margin, background: 'transparent' };
  return [
    [`${launcher}.png`, draw('icon', 48 * scale)],
    [`${launcher}_background.png`, draw('icon-background', ADAPTIVE_LAYER * scale)],
    [`${launcher}_foreground.png`, draw('icon-foreground', ADAPTIVE_LAYER * scale)],
    [`${launcher}_monochrome.png`, draw('icon-mono', ADAPTIVE_LAYER * scale - 2 * margin).extend(margins)],
    [`${drawable}/ic_notification.png`, draw('icon-mono', 24 * scale)],
    [`${drawable}/splashscreen_logo.png`, draw('icon-foreground', SPLASH * scale)],
  ];
}

async function main(): Promise<void> {
  const images = [...iosImages(), ...Object.entries(DENSITIES).flatMap(androidImages)];
  for (const [path, image] of images) {
    await mkdir(dirname(join(ROOT, path)), { recursive: true });
    await image.png({ compressionLevel: 9 }).toFile(join(ROOT, path));
  }
  console.log(`Wrote ${images.length} images into ios/ and android/.`);
}

void main();
