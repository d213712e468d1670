// Draws assets/icon.png and assets/mark.png: a before photo behind an after photo with a tick.
import sharp from 'sharp';
import { colors } from '../data/theme.js';

const MARK = `
  <rect x="-300" y="-250" width="360" height="450" rx="48" transform="rotate(-12)" fill="#fff" opacity=".45"/>
  <g transform="rotate(6)">
    <rect x="-90" y="-220" width="380" height="470" rx="48" fill="#fff"/>
    <path d="M0 25 75 100 205-65" fill="none" stroke="${colors.primary}" stroke-width="58"
      stroke-linecap="round" stroke-linejoin="round"/>
  </g>`;

const draw = (ground, scale) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024" width="1024">
      <rect x="-512" y="-512" width="1024" height="1024" fill="${ground}"/>
      <g transform="scale(${scale})">${MARK}</g></svg>`),
  );

await draw(colors.primary, 1.05).removeAlpha().toFile('assets/icon.png');
// Android crops an adaptive icon to its middle two thirds.
await draw('none', 0.72).toFile('assets/mark.png');
