import path from 'node:path';

import { Command } from 'commander';
import sharp from 'sharp';

import {
  LOGO_AMBER_PATH,
  LOGO_INK_PATH,
  LOGO_STROKE_WIDTH,
  LOGO_VIEW_BOX_SIZE,
} from '@/content/brand/logoPaths';
import { runCommand } from '@/scripts/shared/runCommand';

interface ImageSpec {
  name: string;
  sizePx: number;
  /** Logo size as a fraction of the image size. */
  logoScale: number;
  ink: string;
  amber: string;
  background?: string;
}

const OUTPUT_DIRECTORY = 'assets/images';
const SKY = '#C1E0EC';
const LIGHT_COLORS = { ink: '#1A2639', amber: '#E3962B' };
const DARK_COLORS = { ink: '#FFFFFF', amber: '#F2AE4E' };

// Android masks an adaptive icon; only the central 66 dp circle of its 108 dp is always visible.
const ADAPTIVE_LOGO_SCALE = 0.54;

const IMAGES: ImageSpec[] = [
  { name: 'icon', sizePx: 1024, logoScale: 0.74, ...LIGHT_COLORS, background: SKY },
  { name: 'adaptive-icon', sizePx: 1024, logoScale: ADAPTIVE_LOGO_SCALE, ...LIGHT_COLORS },
  {
    name: 'monochrome-icon',
    sizePx: 1024,
    logoScale: ADAPTIVE_LOGO_SCALE,
    ink: '#FFFFFF',
    amber: '#FFFFFF',
  },
  { name: 'splash', sizePx: 1024, logoScale: 0.8, ...LIGHT_COLORS },
  { name: 'splash-dark', sizePx: 1024, logoScale: 0.8, ...DARK_COLORS },
];

function buildSvg({ sizePx, logoScale, ink, amber }: ImageSpec): string {
  const viewBoxSize = LOGO_VIEW_BOX_SIZE / logoScale;
  const origin = (LOGO_VIEW_BOX_SIZE - viewBoxSize) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="${origin} ${origin} ${viewBoxSize} ${viewBoxSize}" fill="none"
    stroke-width="${LOGO_STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round">
    <path d="${LOGO_AMBER_PATH}" stroke="${amber}"/>
    <path d="${LOGO_INK_PATH}" stroke="${ink}"/>
  </svg>`;
}

async function renderImage(spec: ImageSpec): Promise<void> {
  const image = sharp(Buffer.from(buildSvg(spec)));
  // Flattening also removes the alpha channel, which the App Store rejects in an icon.
  if (spec.background) image.flatten({ background: spec.background });
  await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, `${spec.name}.png`));
}

runCommand(
  new Command('assets:render')
    .description('Renders the app icons and splash images.')
    .action(async () => {
      await Promise.all(IMAGES.map(renderImage));
    }),
);
