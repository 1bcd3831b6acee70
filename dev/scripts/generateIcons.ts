// Renders the launcher and launch screen images of both native shells from the logo's paths.
import { mkdir, writeFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';
import { LOGO_HEART_PATH, LOGO_ROOFS_PATH } from '../../src/assets/logoPaths';
import { colors } from '../../src/constants/theme';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/HaiHo/Images.xcassets';
const ANDROID_ICON_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const CORNER_RADII = { square: 0, rounded: 28, circle: 54 };

function renderLogo(size: number, cornerRadius: number): Sharp {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 108 108">
    <rect width="108" height="108" rx="${cornerRadius}" fill="${colors.brand}"/>
    <path d="${LOGO_ROOFS_PATH}" fill="none" stroke="${colors.ink}" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>
    <path d="${LOGO_HEART_PATH}" fill="${colors.white}"/>
  </svg>`),
  );
}

function writeVectorDrawable(name: string, sizeDp: number, scale: number): Promise<void> {
  return writeFile(
    `${ANDROID_RESOURCES}/drawable/${name}.xml`,
    `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp" android:height="${sizeDp}dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="${scale}" android:scaleY="${scale}">
        <path android:pathData="${LOGO_ROOFS_PATH}" android:strokeColor="${colors.ink}"
            android:strokeWidth="5" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="${LOGO_HEART_PATH}" android:fillColor="${colors.white}" />
    </group>
</vector>
`,
  );
}

for (const [density, size] of Object.entries(ANDROID_ICON_SIZES)) {
  const directory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  await renderLogo(size, CORNER_RADII.rounded).toFile(`${directory}/ic_launcher.png`);
  await renderLogo(size, CORNER_RADII.circle).toFile(`${directory}/ic_launcher_round.png`);
}
// An adaptive icon shows only the middle two thirds of its foreground.
await writeVectorDrawable('ic_launcher_foreground', 108, 0.7);
await writeVectorDrawable('ic_notification', 24, 1.5);

await renderLogo(1024, CORNER_RADII.square)
  .removeAlpha()
  .toFile(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`);
await mkdir(`${IOS_ASSETS}/LaunchLogo.imageset`, { recursive: true });
await renderLogo(480, CORNER_RADII.square).toFile(
  `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo.png`,
);
