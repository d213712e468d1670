import { t } from '../../../data/i18n';
import { withoutExtras } from '../../../rules/arrangeJob';
import { PHASES } from '../../../rules/forms';
import { inPhase } from '../../../rules/photoOrder';
import { formatDay } from '../../../utils/time';
import { html, raw, typed, typedInline } from './html';
import { inGroupsOf, sum, textHeight } from './measure';
import { stack } from './parts';
import { GAP, LOGO, TYPE } from './styles';

const COLUMNS = 3;
const LONGEST_IN_A_COLUMN = 110;

/** Which report this is: the line under the title, and the footer. */
export const identity = ({ view, report }) => {
  const version = t('pdf.version', { version: report.version });
  const shortId = t('pdf.shortId', { id: report.id.slice(0, 8).toUpperCase() });
  return html`${typedInline(view.job.reference, 'strong')} · ${version} · ${shortId}`;
};

const logoHeight = ({ width, height }) => Math.min(LOGO.height, (LOGO.width * height) / width);

const header = (context) => {
  const { view, report, paper, artwork, clock } = context;
  const { businessName } = view.letterhead;
  const logo = artwork.logo && html`<img alt="" src="${raw(artwork.logo.src)}" />`;
  const made = t('pdf.made', { time: clock.time(report.generatedAt) });
  const nameHeight = textHeight(businessName, TYPE.business, paper.textWidth - LOGO.width);
  return {
    markup: html`<header>
      <div class="letterhead">${logo}${typed(businessName)}</div>
      <h1>${t('pdf.title')}</h1>
      <div class="identity">${identity(context)} · ${made}</div>
    </header>`,
    height: Math.max(logo ? logoHeight(artwork.logo) : 0, nameHeight) + TYPE.title.line + 25,
  };
};

const fact = (label, lines, { isLead = false } = {}) => ({
  label,
  lines: lines.filter(Boolean),
  isLead,
});

const factRow = (facts, columns, { paper }, className = '') => {
  const width = paper.textWidth / columns - 21;
  const cells = Array.from({ length: columns }, (_, index) => {
    const { label, lines = [], isLead } = facts[index] ?? {};
    const values = lines.map((line, at) => typed(line, isLead && at === 0 ? 'strong' : ''));
    return html`<div class="fact">
      <div class="small">${label}</div>
      ${values}
    </div>`;
  });
  const heights = facts.map(({ lines }) => textHeight(lines.join('\n'), TYPE.body, width));
  return {
    markup: html`<div class="row ${className}">${cells}</div>`,
    height: 6 + TYPE.small.line + Math.max(...heights),
  };
};

const details = (context) => {
  const { job, letterhead } = context.view;
  const status =
    job.status === 'open'
      ? t('pdf.open')
      : t('pdf.completed', { time: job.completedAt ? context.clock.time(job.completedAt) : '' });
  const scheduled = job.scheduledAt && t('pdf.scheduled', { day: formatDay(job.scheduledAt) });
  const facts = [
    fact(t('pdf.customer'), [job.customerName, job.customerPhone, job.customerEmail], {
      isLead: true,
    }),
    fact(t('common.field.siteAddress'), [job.siteAddress]),
    fact(t('common.field.serviceType'), [t(`common.service.${job.serviceType}`), scheduled]),
    fact(t('common.field.itemDescription'), [job.itemDescription]),
    fact(t('pdf.worker'), [letterhead.workerName]),
    fact(t('pdf.status'), [status]),
  ].filter(({ lines }) => lines.length > 0);

  const isLong = ({ lines }) => sum(lines.map((line) => line.length)) > LONGEST_IN_A_COLUMN;
  const short = facts.filter((each) => !isLong(each));
  // A fourth fact joins the first row, where it would be alone on the second.
  const columns = short.length === COLUMNS + 1 ? short.length : COLUMNS;
  const rows = stack([
    isLong(facts[0]) && factRow([facts[0]], 1, context),
    ...inGroupsOf(columns, short).map((row) => factRow(row, columns, context)),
    ...facts.slice(1).map((each) => isLong(each) && factRow([each], 1, context, 'fine')),
  ]);
  return {
    markup: html`<div class="details spaced">${rows.markup}</div>`,
    height: GAP + 12 + rows.height,
  };
};

const timeline = (context) => {
  const { view, clock } = context;
  const phases = PHASES.map((phase) => {
    const times = inPhase(withoutExtras(view.photos), phase).map((photo) => photo.takenAt);
    const label = t(`pdf.taken.${phase}`, { count: times.length });
    return fact(label, [times.length > 0 ? clock.span(times) : t('pdf.none')], { isLead: true });
  });
  const { type = 'pending', recordedAt } = view.outcome ?? {};
  const when = recordedAt ? clock.time(recordedAt) : t('pdf.none');
  const signOff = fact(t(`pdf.signOff.${type}`), [when], { isLead: true });
  const row = factRow([...phases, signOff], COLUMNS, context, 'timeline spaced');
  return {
    markup: html`${row.markup}
      <div class="small clock">${clock.statement}</div>`,
    height: GAP + row.height + 10.5 + TYPE.small.line,
  };
};

/** The top of page one: whose report it is, which job, and when its evidence was recorded. */
export const summary = (context) => stack([header(context), details(context), timeline(context)]);
