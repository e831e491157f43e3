import sharp from 'sharp';

const COVER_SIZE_PX = 900;
const WEBP_QUALITY = 88;

/** Rasterizes an SVG file to WebP with a longer side of `COVER_SIZE_PX`. */
export function renderCover(svgPath: string): Promise<Buffer> {
  return sharp(svgPath)
    .resize(COVER_SIZE_PX, COVER_SIZE_PX, { fit: 'inside' })
    .webp({ quality: WEBP_QUALITY, smartSubsample: true })
    .toBuffer();
}
