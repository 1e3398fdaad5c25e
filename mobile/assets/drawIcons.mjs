// Redraws the icons and launch images of both phones: node mobile/assets/drawIcons.mjs
import { mkdir, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { PIGEON } from './pigeon.mjs';

const YELLOW = '#FFCC00';

const picture = (size, margin, ground = '') =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
        viewBox="${margin} ${margin} ${108 - 2 * margin} ${108 - 2 * margin}">
        ${ground}<path fill-rule="evenodd" d="${PIGEON}"/></svg>`,
    ),
  ).png();

const vector = (dp, margin) => `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${108 - 2 * margin}"
    android:viewportHeight="${108 - 2 * margin}">
    <group android:translateX="${-margin}" android:translateY="${-margin}">
        <path android:fillColor="#000000" android:fillType="evenOdd" android:pathData="${PIGEON}" />
    </group>
</vector>
`;

const ANDROID = '../android/app/src/main/res';
const IOS = '../ios/PigeonRace/Images.xcassets';
const disc = `<circle cx="54" cy="54" r="38" fill="${YELLOW}"/>`;

const FILES = {
  [`${ANDROID}/drawable/pigeon.xml`]: vector(108, 0),
  [`${ANDROID}/drawable/ic_notification.xml`]: vector(24, 22),
  [`${ANDROID}/mipmap-xxxhdpi/ic_launcher.png`]: picture(192, 14, disc),
  // The App Store refuses an icon with an alpha channel.
  [`${IOS}/AppIcon.appiconset/icon.png`]: picture(1024, 14).flatten({ background: YELLOW }),
  [`${IOS}/Pigeon.imageset/pigeon.png`]: picture(720, 0),
};

for (const [path, content] of Object.entries(FILES)) {
  const file = new URL(path, import.meta.url);
  await mkdir(new URL('.', file), { recursive: true });
  await writeFile(file, content);
}
