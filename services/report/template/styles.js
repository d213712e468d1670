import { colors, tones } from '../../../data/theme';

/** Font sizes and line heights, in points. Lines are whole pixels, so every engine agrees on them. */
export const TYPE = {
  title: { size: 21, line: 25.5 },
  business: { size: 12.5, line: 16.5 },
  heading: { size: 11.5, line: 15 },
  body: { size: 9.5, line: 12.75 },
  caption: { size: 8.5, line: 11.25 },
  small: { size: 7.5, line: 9.75 },
};

export const FOOTER = { height: 26, fontSize: TYPE.small.size, baseline: 12 };
export const GAP = 9;
export const HEADING_HEIGHT = 13.5 + TYPE.heading.line;
export const LOGO = { width: 165, height: 60 };
export const SIGNATURE_HEIGHT = 54;

const font = ({ size, line }) => `font-size:${size}pt;line-height:${line}pt`;
const hairline = '0.75pt solid #D1D5DB';

// The browser's printer draws background colours, solid borders, pictures and text, and no more.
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
.strong{font-weight:700}
.small{${font(TYPE.small)};color:${colors.textOnWell}}
.fine{${font(TYPE.caption)}}
.flag{font-weight:700;color:${tones.waiting.text}}

.footer{break-after:page;${font(TYPE.small)};color:${colors.textSecondary};border-top:${hairline};padding:3.75pt 15% 0 0}

header{text-align:center;padding-bottom:7.5pt;border-bottom:1.5pt solid ${colors.primary}}
.letterhead{display:flex;justify-content:center;align-items:center;${font(TYPE.business)};font-weight:700;margin-bottom:3pt}
.letterhead img{flex:none;max-height:${LOGO.height}pt;max-width:${LOGO.width}pt;margin:0 4.5pt}
.letterhead .typed{text-align:center;margin:0 4.5pt}
h1{${font(TYPE.title)};color:${colors.primary}}
.identity{${font(TYPE.caption)};color:${colors.textOnWell};margin-top:1.5pt}
.identity .strong{color:${colors.text}}

h2{display:flex;align-items:baseline;justify-content:space-between;${font(TYPE.heading)};color:${colors.primary};margin-top:13.5pt;break-after:avoid;break-inside:avoid}
h2 .small{font-weight:400}
h2+*,h2+.spaced{margin-top:4.5pt}

.details{background:${colors.primaryTint};border-radius:6pt;padding:3pt 0 9pt}
.fact{padding:6pt 10.5pt 0}
.timeline{border:${hairline};border-radius:6pt}
.timeline .fact{padding:6pt 9.75pt}
.timeline .fact+.fact{border-left:${hairline}}
.clock{margin-top:3pt}
.notice{background:${tones.waiting.tint};color:${tones.waiting.text};border-radius:4.5pt;padding:4.5pt 10.5pt;${font(TYPE.caption)};font-weight:700;break-inside:avoid}

.statement{padding-right:15pt}
.statement .typed{margin:1.5pt 0 3pt}
.row>.mark{flex:0 0 42%}
.mark{border:${hairline};border-radius:6pt;padding:6pt 10.5pt;break-inside:avoid}
.mark img{max-height:${SIGNATURE_HEIGHT}pt;max-width:100%;margin:0 auto}
.signer{border-top:${hairline};margin-top:3pt;padding-top:3.75pt}
.wide{align-items:flex-end}
.wide .signer{margin-left:15pt}
.reason{margin:3pt 0}
.refused{border:1.5pt solid ${colors.text}}

.photos>*+*{margin-left:${GAP}pt}
.card{border:${hairline};border-radius:4.5pt}
.card>*+*{border-left:${hairline}}
.label{display:flex;justify-content:space-between;${font(TYPE.caption)};padding:3pt 6pt;background:${colors.border};white-space:nowrap}
.label.after{background:${colors.primary};color:${colors.onPrimary}}
.card>:first-child .label{border-top-left-radius:3.75pt}
.card>:last-child .label{border-top-right-radius:3.75pt}
.frame{display:flex;align-items:center;justify-content:center;background:${colors.well}}
.caption{${font(TYPE.caption)};padding:3.75pt 6pt}
.dense .label{display:block;${font(TYPE.small)};white-space:normal}
.dense .caption{${font(TYPE.small)}}

.entry{border-left:1.5pt solid ${colors.border};padding-left:9pt}
.lead{break-after:avoid}
.detail{padding-left:42pt;text-indent:-42pt}
.detail .small{display:inline-block;width:42pt;text-indent:0}
.original{display:flex;${font(TYPE.small)};break-inside:avoid}
.original .strong{width:27pt}
.hash{font-family:Menlo,'Liberation Mono',monospace;white-space:nowrap}
.explanation{margin-bottom:3pt;break-after:avoid}
`;
