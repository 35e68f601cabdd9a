import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';

const LOGO_PATH = 'mobile/web/public/icon.svg';
const ANDROID_RESOURCES = 'mobile/android/app/src/main/res';
const IOS_ASSETS = 'mobile/ios/Benchpot/Images.xcassets';
const BACKGROUND_COLOUR = '#024BAB';

interface IconFile {
  path: string;
  size: number;
  /** The logo's share of the side. Android and the web mask the outer part of an icon. */
  logoScale: number;
  isTransparent?: boolean;
}

const iconFiles: IconFile[] = [
  { path: `${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher.png`, size: 192, logoScale: 0.7 },
  {
    path: `${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher_foreground.png`,
    size: 432,
    logoScale: 0.44,
    isTransparent: true,
  },
  { path: `${IOS_ASSETS}/AppIcon.appiconset/icon.png`, size: 1024, logoScale: 0.68 },
  {
    path: `${IOS_ASSETS}/LaunchLogo.imageset/logo@2x.png`,
    size: 240,
    logoScale: 1,
    isTransparent: true,
  },
  {
    path: `${IOS_ASSETS}/LaunchLogo.imageset/logo@3x.png`,
    size: 360,
    logoScale: 1,
    isTransparent: true,
  },
  { path: 'mobile/web/public/icon-192.png', size: 192, logoScale: 0.68 },
  { path: 'mobile/web/public/icon-512.png', size: 512, logoScale: 0.58 },
];

for (const { path, size, logoScale, isTransparent } of iconFiles) {
  const logo = await sharp(LOGO_PATH)
    .resize(Math.round(size * logoScale))
    .toBuffer();
  const background = isTransparent ? 'transparent' : BACKGROUND_COLOUR;
  const icon = sharp({ create: { width: size, height: size, channels: 4, background } });
  icon.composite([{ input: logo }]);
  // The App Store rejects an icon with an alpha channel.
  if (!isTransparent) icon.removeAlpha();
  await mkdir(dirname(path), { recursive: true });
  await icon.toFile(path);
}
