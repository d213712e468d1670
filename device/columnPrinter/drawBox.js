import { toColour, toPoints } from './units';

const CORNERS = ['TopLeft', 'TopRight', 'BottomRight', 'BottomLeft'];
const SIDES = ['Top', 'Right', 'Bottom', 'Left'];

const drawOutline = (style, { page, x, y, width, height }, inset, paint) => {
  if (style.borderRadius === '50%') {
    const [xScale, yScale] = [width / 2 - inset, height / 2 - inset];
    page.drawEllipse({ x: x + width / 2, y: y + height / 2, xScale, yScale, ...paint });
    return;
  }
  const [topLeft, topRight, bottomRight, bottomLeft] = CORNERS.map((corner) =>
    toPoints(style[`border${corner}Radius`]),
  );
  const [right, bottom] = [width - 2 * inset, height - 2 * inset];
  const path = `M${topLeft},0 H${right - topRight} Q${right},0 ${right},${topRight}
    V${bottom - bottomRight} Q${right},${bottom} ${right - bottomRight},${bottom}
    H${bottomLeft} Q0,${bottom} 0,${bottom - bottomLeft} V${topLeft} Q0,0 ${topLeft},0 Z`;
  page.drawSvgPath(path, { x: x + inset, y: y + height - inset, ...paint });
};

const drawSide = ({ page, ...box }, { side, thickness, color }) => {
  const strips = {
    Top: { y: box.y + box.height - thickness, height: thickness },
    Right: { x: box.x + box.width - thickness, width: thickness },
    Bottom: { height: thickness },
    Left: { width: thickness },
  };
  page.drawRectangle({ ...box, ...strips[side], color });
};

/** Draws an element's background colour and solid borders. */
export const drawBox = (style, box) => {
  const background = toColour(style.backgroundColor);
  if (background) drawOutline(style, box, 0, { color: background });

  const borders = SIDES.filter((side) => style[`border${side}Style`] !== 'none').map((side) => ({
    side,
    thickness: toPoints(style[`border${side}Width`]),
    color: toColour(style[`border${side}Color`]),
  }));
  if (borders.length === SIDES.length) {
    const [{ thickness, color }] = borders;
    drawOutline(style, box, thickness / 2, { borderWidth: thickness, borderColor: color });
  } else {
    for (const border of borders) drawSide(box, border);
  }
};
