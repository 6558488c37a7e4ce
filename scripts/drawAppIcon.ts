/** Draws the app's mark, a map pin with a doorway and sound waves, into both phone projects. */
import {chromium} from '@playwright/test';
import {writeFileSync} from 'node:fs';

const BRAND_BLUE = '#0E64D3';
const APP_STORE_ICON_PX = 1024;
const ANDROID_RES = 'app/android/app/src/main/res';
const IOS_IMAGES = 'app/ios/Navmap/Images.xcassets';

// On Android's 108-unit canvas, of which a launcher shows the middle 72.
const PIN =
  'M54,79 C47,70.5 38,61 38,48 A16,16 0 0 1 70,48 C70,61 61,70.5 54,79 Z ' +
  'M47.5,58 H60.5 V46.5 A6.5,6.5 0 0 0 47.5,46.5 Z';
const WAVES =
  'M74.5,38.5 A22.6,22.6 0 0 1 74.5,57.5 M33.5,38.5 A22.6,22.6 0 0 0 33.5,57.5';
const WAVE_WIDTH = 3;

function svg(size: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="18 18 72 72">
  <path d="${PIN}" fill="#FFFFFF" fill-rule="evenodd"/>
  <path d="${WAVES}" fill="none" stroke="#FFFFFF" stroke-width="${WAVE_WIDTH}" stroke-linecap="round"/>
</svg>
`;
}

async function drawAppIcon() {
  writeFileSync(
    `${ANDROID_RES}/drawable/ic_mark.xml`,
    `<!-- Written by scripts/drawAppIcon.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:pathData="${PIN}" android:fillColor="#FFFFFF" android:fillType="evenOdd" />
    <path android:pathData="${WAVES}" android:strokeColor="#FFFFFF" android:strokeWidth="${WAVE_WIDTH}" android:strokeLineCap="round" />
</vector>
`,
  );
  writeFileSync(`${IOS_IMAGES}/Mark.imageset/mark.svg`, svg(160));

  const browser = await chromium.launch({executablePath: process.argv[2]});
  const page = await browser.newPage({
    viewport: {width: APP_STORE_ICON_PX, height: APP_STORE_ICON_PX},
  });
  await page.setContent(
    `<body style="margin:0;background:${BRAND_BLUE}">${svg(APP_STORE_ICON_PX)}`,
  );
  await page.screenshot({path: `${IOS_IMAGES}/AppIcon.appiconset/icon.png`});
  await browser.close();
}

drawAppIcon();
