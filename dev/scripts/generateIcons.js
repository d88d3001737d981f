// Renders assets/icon/mark.svg into both native projects.
const sharp = require('sharp');

const BRAND_COLOR = '#14564F';
const TRANSPARENT = '#00000000';
const IOS_ASSETS = 'ios/Spalla/Images.xcassets';

/** `markShare` is the mark's width as a fraction of `size`. */
async function renderIcon(size, markShare, background) {
  const mark = await sharp('assets/icon/mark.svg', { density: 300 })
    .resize(Math.round(size * markShare))
    .toBuffer();
  return sharp({ create: { width: size, height: size, channels: 4, background } })
    .composite([{ input: mark }])
    .png()
    .toBuffer();
}

async function generateIcons() {
  // The App Store refuses an icon with an alpha channel.
  await sharp(await renderIcon(1024, 0.94, BRAND_COLOR))
    .removeAlpha()
    .toFile(`${IOS_ASSETS}/AppIcon.appiconset/icon.png`);

  const roundedMask =
    '<svg width="360" height="360"><rect width="360" height="360" rx="80"/></svg>';
  await sharp(await renderIcon(360, 0.94, BRAND_COLOR))
    .composite([{ input: Buffer.from(roundedMask), blend: 'dest-in' }])
    .toFile(`${IOS_ASSETS}/LaunchMark.imageset/mark.png`);

  // Launchers may mask all but the central 61% of an adaptive icon.
  await sharp(await renderIcon(432, 0.58, TRANSPARENT)).toFile(
    'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.png'
  );
}

generateIcons();
