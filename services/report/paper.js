const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

// The bottom margin holds the footer.
const margins = { top: 36, right: 42, bottom: 52, left: 42 };

const paper = (width, height) => ({
  width,
  height,
  margins,
  textWidth: width - margins.left - margins.right,
  textHeight: height - margins.top - margins.bottom,
});

/** A4 or Letter, in points. */
export const paperFor = (regionCode) =>
  LETTER_REGIONS.includes(regionCode) ? paper(612, 792) : paper(595, 842);
