// Writes the Android and iOS icons and the launch screen's mark from src/assets/icon.svg.
import { readFileSync, writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { DOMParser } from '@xmldom/xmldom';
import { chromiumOptions } from '../dev/preview/chromium';

const CATALOG = 'ios/Bartizan/Images.xcassets';
const MARK_POINTS = 112;

const PICTURES = [
  // iOS rounds the corners itself, and the App Store refuses an icon with an alpha channel.
  {
    path: `${CATALOG}/AppIcon.appiconset/icon.png`,
    size: 1024,
    rounded: false,
  },
  ...[2, 3].map(scale => ({
    path: `${CATALOG}/LaunchMark.imageset/mark@${scale}x.png`,
    size: MARK_POINTS * scale,
    rounded: true,
  })),
];

/** The paths without the ground, which an adaptive icon has as a layer of its own. */
function toVectorDrawable(svg: string): string {
  const drawing = new DOMParser().parseFromString(svg, 'image/svg+xml');
  const paths = [...drawing.getElementsByTagName('path')].map(
    path => `    <path
        android:fillAlpha="${path.getAttribute('fill-opacity')}"
        android:fillColor="${path.getAttribute('fill')}"
        android:fillType="evenOdd"
        android:pathData="${path.getAttribute('d')}" />`,
  );
  return `<!-- Written by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
${paths.join('\n')}
</vector>
`;
}

async function main(): Promise<void> {
  const svg = readFileSync('src/assets/icon.svg', 'utf8');
  writeFileSync(
    'android/app/src/main/res/drawable/turret.xml',
    toVectorDrawable(svg),
  );

  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  for (const { path, size, rounded } of PICTURES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<style>
        body { margin: 0 }
        svg { display: block; border-radius: ${rounded ? '22%' : '0'} }
      </style>${svg}`,
    );
    await page.screenshot({ path, omitBackground: rounded });
  }
  await browser.close();
}

main();
