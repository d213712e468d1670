// The sample job's pictures: rooms drawn as SVG, each before and after cleaning.

const box = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" rx="${radius}"/>`;

const disc = (x, y, radius, fill) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');

const tiles = (top, rows, fill) =>
  repeat(rows * 10, (index) =>
    box((index % 10) * 60 + 2, top + Math.floor(index / 10) * 40 + 2, 56, 36, fill, 3),
  );

const floor = (fill, line) =>
  box(0, 680, 600, 120, fill) + repeat(3, (row) => box(0, 705 + row * 36, 600, 2, line));

/** Where the kitchen's scratch is, in fractions of its picture. */
export const SCRATCH = { room: 'Kitchen', across: 0.85, down: 0.72 };

const ROOMS = {
  Kitchen: [
    box(0, 0, 600, 800, '#E7E5E4'),
    tiles(220, 5, '#FAFAF9'),
    repeat(
      2,
      (side) =>
        box(20 + side * 400, 30, 160, 190, '#5F8575', 6) +
        box(85 + side * 400, 195, 30, 6, '#FDE68A', 3),
    ),
    '<path d="M260 0h80v110l70 70v20H190v-20l70-70z" fill="#9CA3AF"/>',
    box(0, 440, 600, 240, '#5F8575'),
    repeat(
      2,
      (side) =>
        box(15 + side * 425, 460, 145, 205, '#6B9483', 6) +
        box(70 + side * 425, 480, 36, 6, '#FDE68A', 3),
    ),
    box(0, 418, 600, 24, '#C8A27A'),
    box(175, 412, 250, 268, '#D1D5DB', 6),
    repeat(4, (knob) => disc(225 + knob * 50, 450, 11, '#374151')),
    box(200, 490, 200, 10, '#6B7280', 5),
    box(200, 515, 200, 135, '#1F2937', 10),
    box(215, 362, 80, 50, '#B91C1C', 8),
    '<path d="m484 598 20-19 9-5 24-21M499 599l22-17" fill="none" stroke="#F5F5F4" stroke-width="1.2"/>',
    floor('#B08968', '#9C7555'),
  ],
  Bathroom: [
    box(0, 0, 600, 800, '#BAD7E3'),
    tiles(0, 17, '#DCEEF5'),
    disc(300, 200, 130, '#374151'),
    disc(300, 200, 120, '#F0F9FF'),
    '<path d="M250 270 350 130M290 275l60-85" stroke="#fff" stroke-width="14" stroke-linecap="round"/>',
    '<path d="M300 420v-50q0-20 35-12" fill="none" stroke="#6B7280" stroke-width="14" stroke-linecap="round"/>',
    '<path d="M170 415h260q-5 70-70 70H240q-65 0-70-70z" fill="#fff"/>',
    box(130, 485, 340, 165, '#C8A27A', 8),
    repeat(2, (drawer) => box(270, 520 + drawer * 75, 60, 8, '#78350F', 4)),
    box(495, 330, 80, 190, '#F59E0B', 8),
    floor('#64748B', '#56657A'),
  ],
};

const GRIME =
  repeat(26, (index) => {
    const [x, y] = [(index * 227 + 60) % 600, 250 + ((index * 151) % 530)];
    return `<ellipse cx="${x}" cy="${y}" rx="${14 + ((index * 13) % 40)}" ry="${9 + ((index * 7) % 20)}"
      fill="#5B3A1A" opacity=".42" filter="url(#smear)"/>`;
  }) + '<rect width="600" height="800" fill="#6B4E16" opacity=".2"/>';

export const ROOM_NAMES = Object.keys(ROOMS);

export const drawRoom = (name, phase) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 600 800" width="1200" height="1600">
    <filter id="smear" x="-1" y="-1" width="3" height="3">
      <feTurbulence baseFrequency=".05" numOctaves="3"/>
      <feDisplacementMap in="SourceGraphic" scale="34"/><feGaussianBlur stdDeviation="1.5"/>
    </filter>
    ${ROOMS[name].join('')}${phase === 'before' ? GRIME : ''}
  </svg>`;
