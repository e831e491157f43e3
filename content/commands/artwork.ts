// Renders content/illustrations into the app's assets: illustrations, icons and the splash image.
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

const SOURCE_DIRECTORY = path.resolve(import.meta.dirname, '../illustrations');
const ICON_SOURCE_DIRECTORY = path.join(SOURCE_DIRECTORY, 'icons');
const ASSET_DIRECTORY = path.resolve(import.meta.dirname, '../../assets');
const ILLUSTRATION_SIZE_PX = 1400;
const ICON_SIZE_PX = 1024;

async function listSvgNames(directory: string): Promise<string[]> {
  const fileNames = await readdir(directory);
  return fileNames.filter((name) => name.endsWith('.svg')).map((name) => path.parse(name).name);
}

function rasterizeSvg(directory: string, name: string, sizePx: number): Sharp {
  return sharp(path.join(directory, `${name}.svg`)).resize(sizePx);
}

for (const name of await listSvgNames(SOURCE_DIRECTORY)) {
  await rasterizeSvg(SOURCE_DIRECTORY, name, ILLUSTRATION_SIZE_PX)
    .webp({ quality: 96, smartSubsample: true })
    .toFile(path.join(ASSET_DIRECTORY, 'illustrations', `${name}.webp`));
}

for (const name of await listSvgNames(ICON_SOURCE_DIRECTORY)) {
  await rasterizeSvg(ICON_SOURCE_DIRECTORY, name, ICON_SIZE_PX).toFile(
    path.join(ASSET_DIRECTORY, `${name}.png`),
  );
}
