// Redraws the icons and launch images of both phones: node mobile/assets/drawIcons.mjs
import { mkdir, writeFile } from 'node:fs/promises';
import sharp from 'sharp';

const YELLOW = '#FFCC00';

// A pigeon in flight, inside the circle that every Android launcher leaves of a 108-unit icon.
const BODY =
  'M84,51 L78.5,48.5 C77,44 71,42.5 67,46 C65,47.8 63.4,50 60.5,51 C60,42 52,34 33,29 ' +
  'C32.6,33 34,36.5 37,39 L33.5,39 C34,43 36,46 39.5,48 L37,48.6 C38.5,53 42,57 47,59 ' +
  'C41,63 33,65.5 25,66 C26,71 29,75 33,77.5 L45,70.5 C60,75 73,69 76.5,57.5 ' +
  'C77.2,55 77.6,53.2 79,52.3 Z';
const EYE = 'M72.2,48.9 a1.3,1.3 0 1,0 2.6,0 a1.3,1.3 0 1,0 -2.6,0 Z';
const FAR_WING =
  'M55,27 C61,32 64.5,38 64.6,45 L62.4,47 C61,42 57.8,38 53.4,34.8 C53.4,32 54,29.4 55,27 Z';
const PIGEON = [BODY, EYE, FAR_WING].join(' ');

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
