import { t } from '../../../data/i18n';
import { shortIdOf } from '../../../rules/reports';
import { html, raw, typed, typedInline } from './html';
import { textHeight } from './measure';
import { LOGO, TYPE } from './styles';

const TITLE_SHARE = 0.37;
const LONGEST_IN_LARGE_TYPE = 40;

const versionOf = (report) =>
  `${t('pdf.version', { version: report.version })} · ${t('pdf.shortId', { id: shortIdOf(report) })}`;

/** Which report this is, for the foot of every page. */
export const identity = ({ view, report }) =>
  html`${typedInline(view.job.reference, 'strong')} · ${versionOf(report)}`;

const logoSize = ({ width, height }) => {
  const scale = Math.min(LOGO.width / width, LOGO.height / height, 0.75);
  return { width: width * scale, height: height * scale };
};

const business = ({ view, paper, artwork: { logo } }) => {
  const { businessName, workerName, contactLine } = view.letterhead;
  const name = businessName ?? (logo ? null : workerName);
  const size = logo ? logoSize(logo) : { width: 0, height: 0 };
  // A name stands beside a badge, and under a logo that is itself a line of words.
  const isBeside = size.width < 1.6 * size.height;
  const width = paper.textWidth * (1 - TITLE_SHARE) - 12 - (isBeside ? size.width + 10.5 : 0);
  const style = name?.length > LONGEST_IN_LARGE_TYPE || (logo && !isBeside) ? 'headline' : 'title';
  const words = textHeight(name, TYPE[style], width) + textHeight(contactLine, TYPE.caption, width);
  return {
    isEmpty: !logo && !name,
    markup: html`<div class="business ${isBeside && 'beside'}">
      ${logo && html`<img alt="" src="${raw(logo.src)}" />`}
      <div>${typed(name, `${style} strong`)}${typed(contactLine, 'fine quiet')}</div>
    </div>`,
    height: isBeside ? Math.max(size.height, words) : size.height + words + (logo ? 4.5 : 0),
  };
};

/** The business leads. Our title stands in its place only if there is no name or logo. */
export const letterhead = (context) => {
  const { view, report, paper, clock } = context;
  const firstFinal = view.reports.findLast((earlier) => !earlier.draft);
  const dates = [
    t('pdf.issued', { time: clock.time(report.generatedAt) }),
    firstFinal && t('pdf.firstIssued', { time: clock.time(firstFinal.generatedAt) }),
  ].filter(Boolean);
  const lines = [versionOf(report), ...dates];
  const lead = business(context);
  const title = html`<h1 class="${lead.isEmpty ? 'title' : 'heading'}">${t('pdf.title')}</h1>`;
  const width = paper.textWidth * TITLE_SHARE;
  const issueHeight =
    TYPE.heading.line +
    textHeight(view.job.reference, TYPE.caption, width) +
    textHeight(lines.join('\n'), TYPE.small, width);
  return {
    markup: html`<header class="row">
      <div>${lead.isEmpty && title}${lead.markup}</div>
      <div class="issue" style="flex:0 0 ${100 * TITLE_SHARE}%">
        ${!lead.isEmpty && title}${typed(view.job.reference, 'fine strong')}
        ${lines.map((line) => html`<div class="small">${line}</div>`)}
      </div>
    </header>`,
    height: 9 + Math.max(lead.height, issueHeight),
  };
};
