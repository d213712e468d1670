import { colors, tones } from '../../../data/theme';

/** Font sizes and line heights, in points. Lines are whole pixels, so every engine agrees on them. */
export const TYPE = {
  title: { size: 20, line: 24 },
  headline: { size: 14.5, line: 18 },
  heading: { size: 11.5, line: 15 },
  body: { size: 9.5, line: 12.75 },
  caption: { size: 8.5, line: 11.25 },
  small: { size: 7.5, line: 9.75 },
  // Android's web view enlarges anything smaller.
  tiny: { size: 6, line: 7.5 },
};

export const FOOTER = { height: 26, fontSize: TYPE.small.size, baseline: 12 };
export const GAP = 9;
export const NOTE_GAP = 6;
export const HEADING_HEIGHT = 12 + TYPE.heading.line;
export const LOGO = { width: 165, height: 60 };
export const SIGNATURE_HEIGHT = 45;

const font = ({ size, line }) => `font-size:${size}pt;line-height:${line}pt`;
const hairline = '0.75pt solid #D1D5DB';

// The browser's printer draws background colours, solid borders, rings, pictures and text, and no more.
// Grids, wrapping flex and table rows are avoided: engines split them across pages.
// Every block is positioned, as the markers need of some, so that all are printed in reading order.
export const STYLES = `
*{box-sizing:border-box;margin:0}
html{-webkit-text-size-adjust:100%;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{font-family:Helvetica,Arial,sans-serif;${font(TYPE.body)};color:${colors.text};overflow-wrap:anywhere}
img{display:block}
.typed{white-space:pre-wrap;text-align:left}
body>*{position:relative}
.marker{position:absolute;left:0;width:1.5pt;height:1.5pt}
.keep{break-inside:avoid}
.row{display:flex;break-inside:avoid}
.row>*{flex:1 1 0;min-width:0}
.spaced{margin-top:${GAP}pt}
.note{margin-top:${NOTE_GAP}pt}
.strong{font-weight:700}
.title{${font(TYPE.title)}}
.headline{${font(TYPE.headline)}}
.heading{${font(TYPE.heading)}}
.tiny{text-rendering:geometricPrecision;${font(TYPE.tiny)};color:${colors.textOnWell}}
.quiet{color:${colors.textOnWell}}
.small{${font(TYPE.small)};color:${colors.textOnWell}}
.fine{${font(TYPE.caption)}}
.flag{font-weight:700;color:${tones.waiting.text}}

.footer{break-after:page;${font(TYPE.small)};color:${colors.textSecondary};border-top:${hairline};padding:3.75pt 15% 0 0}

header{align-items:flex-end;padding-bottom:7.5pt;border-bottom:1.5pt solid ${colors.primary}}
h1{color:${colors.primary}}
.business{padding-right:12pt}
.business img{flex:none;max-height:${LOGO.height}pt;max-width:${LOGO.width}pt;margin-bottom:4.5pt}
.beside{display:flex;align-items:center}
.beside img{margin:0 10.5pt 0 0}
.issue,.issue .typed{text-align:right}

h2{display:flex;align-items:baseline;justify-content:space-between;${font(TYPE.heading)};color:${colors.primary};margin-top:12pt;break-after:avoid;break-inside:avoid}
h2 .small,h3 .small{font-weight:400}

.details{background:${colors.primaryTint};border-radius:6pt;padding:3pt 0 9pt}
.fact{padding:6pt 10.5pt 0}
.columns>*{flex:0 0 30%}
.columns>*+*{padding-right:0}
.columns>:last-child{flex-grow:1;padding-right:10.5pt}
.clock{margin-top:3pt}
.notice{background:${tones.waiting.tint};color:${tones.waiting.text};border-radius:4.5pt;padding:3.75pt 10.5pt;${font(TYPE.caption)};white-space:pre-line;break-inside:avoid}

.damage{border:1.5pt solid ${colors.text};border-radius:6pt;padding:0 9pt 6pt}
.damage>*{margin-top:6pt}
.damage .title{font-size:${TYPE.heading.size}pt;line-height:${TYPE.body.line}pt;font-weight:700}
.named{padding-left:24pt;text-indent:-24pt}
.named .strong{display:inline-block;min-width:24pt;text-indent:0}

.statement{padding:3.75pt 15pt 0 0}
.statement .typed{margin:1.5pt 0 3pt}
.emphasis{font-weight:700;color:${colors.text}}
.unsigned .typed{${font(TYPE.caption)};color:${colors.textOnWell}}
.row>.mark{flex:0 0 42%}
.mark{border:${hairline};border-radius:6pt;padding:4.5pt 10.5pt;break-inside:avoid}
.mark img{max-height:${SIGNATURE_HEIGHT}pt;max-width:100%;margin:0 auto}
.signer{border-top:${hairline};margin-top:3pt;padding-top:3.75pt}
.wide{align-items:flex-end;margin-top:${NOTE_GAP}pt}
.wide .signer{margin-left:15pt}
.reason{margin:3pt 0}
.refused,.deliveryRefused{border:1.5pt solid ${colors.text}}

.photos{margin-top:${GAP}pt}
h2+.photos,.photos.tight{margin-top:4.5pt}
.headings{align-items:flex-end;margin-bottom:2.25pt}
h3{${font(TYPE.body)}}
.card{border:${hairline};border-radius:4.5pt}
.card>*+*{border-left:${hairline}}
.label{display:flex;justify-content:space-between;${font(TYPE.caption)};padding:3pt 6pt;background:${colors.border};white-space:nowrap}
.label.after{background:${colors.primary};color:${colors.onPrimary}}
.label.closeUp{background:${colors.text};color:${colors.onPrimary}}
.card>:first-child .label{border-top-left-radius:3.75pt}
.card>:last-child .label{border-top-right-radius:3.75pt}
.frame{display:flex;align-items:center;justify-content:center;background:${colors.well}}
.missing{${font(TYPE.small)};padding:6pt;text-align:center}
.caption{${font(TYPE.caption)};padding:3.75pt 6pt}
.hashes{margin-top:1.5pt}
.hashes>*{white-space:nowrap}
.hashes>*+*{margin-left:${GAP}pt}
.narrow .label{display:block;${font(TYPE.small)};white-space:normal}
.narrow .caption,.of4 h3{${font(TYPE.small)}}
.tight .label,.tight .caption,.tight h3,.tight h3 .small,.tight .missing{${font(TYPE.tiny)}}
.tight .label{padding:1.5pt 0 1.5pt 2.25pt}

.ringed{position:relative;overflow:hidden}
.ring{position:absolute;box-sizing:content-box;border-radius:50%;border:1.5pt solid ${tones.danger.strong};margin:-2.25pt;padding:0.75pt}
.halo{border:3pt solid ${colors.card};margin:-3pt;padding:0}
.badge{position:absolute;width:9pt;margin:-4.5pt;border-radius:50%;background:${tones.danger.text};color:${colors.onPrimary};font-size:${TYPE.tiny.size}pt;line-height:9pt;font-weight:700;text-align:center}

.entry{border-left:1.5pt solid ${colors.border};padding-left:9pt}
.lead{break-after:avoid}
.detail{padding-left:42pt;text-indent:-42pt}
.detail .small{display:inline-block;width:42pt;text-indent:0}
`;
