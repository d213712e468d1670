import { html, raw } from './html';

// Heights are estimates, so markers are set much closer than a page apart.
const MARKERS_TO_A_PAGE = 3;

/**
 * A part with no photo, as a block. Unseen markers run down its whole height, so that a page of it
 * that the printer loses is missed, as a lost photo is.
 */
export const textBlock = ({ markup, height }, paper) => {
  const count = Math.ceil((MARKERS_TO_A_PAGE * height) / paper.textHeight);
  const markers = Array.from({ length: count }, (_, index) => ({
    bottom: `${((100 * index) / count).toFixed(3)}%`,
  }));
  const toHtml = (srcOf) => {
    const images = markers.map(
      (marker) =>
        html`<img
          alt=""
          class="marker"
          style="bottom:${marker.bottom}"
          src="${raw(srcOf(marker))}"
        />`,
    );
    return html`<div>${markup}${images}</div>`.text;
  };
  return { pictures: [], markers, toHtml };
};
