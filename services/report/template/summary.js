import { t } from '../../../data/i18n';
import { outcomeKindOf, withoutExtras } from '../../../rules/arrangeJob';
import { PHASES } from '../../../rules/forms';
import { inGroupsOf } from '../../../rules/inGroupsOf';
import { inPhase } from '../../../rules/photoOrder';
import { isNotUploaded } from '../../../rules/reportContent';
import { formatDay } from '../../../utils/time';
import { html, typed, typedInline } from './html';
import { sum, textHeight } from './measure';
import { notice, stack } from './parts';
import { GAP, TYPE } from './styles';

const COLUMNS = 3;
const LONGEST_IN_A_COLUMN = 110;
const LONGEST_IN_A_HEADLINE = 50;
const PADDING = 21;

const fact = (label, ...lines) => ({ label, lines: lines.filter(Boolean) });

const factCell = ({ label, lines, isStrong }, width, type = TYPE.body) => ({
  markup: html`<div class="fact">
    <div class="small">${label}</div>
    ${lines.map((line, at) => typed(line, isStrong && at === 0 ? 'strong' : ''))}
  </div>`,
  height: 6 + TYPE.small.line + textHeight(lines.join('\n'), type, width - PADDING),
});

const rowOf = (cells, className) => ({
  markup: html`<div class="row ${className}">${stack(cells).markup}</div>`,
  height: Math.max(...cells.map((cell) => cell.height)),
});

const statusOf = ({ view: { job, outcome }, clock }) => {
  const isRefused = outcomeKindOf(outcome) === 'deliveryRefused';
  const state = job.completedAt
    ? t(`pdf.status.${isRefused ? 'closed' : 'completed'}`, { time: clock.time(job.completedAt) })
    : t('pdf.status.open');
  const reopened = job.reopenCount > 0 && t('pdf.status.reopened', { count: job.reopenCount });
  const refused = isRefused && t('pdf.status.deliveryRefused');
  return { ...fact(t('pdf.status.title'), refused, state, reopened), isStrong: true };
};

/** What was done for whom, and how it stands. */
const headline = (item, context) => {
  const { serviceType, customerName } = context.view.job;
  const service = t(serviceType === 'other' ? 'pdf.otherService' : `common.service.${serviceType}`);
  const opening = t('pdf.headline', { service });
  const size = customerName.length > LONGEST_IN_A_HEADLINE ? 'heading' : 'headline';
  const width = 0.6 * context.paper.textWidth;
  const words = {
    markup: html`<div class="fact" style="flex:0 0 60%">
      <div class="${size} strong">${opening} ${typedInline(customerName)}</div>
      ${typed(item)}
    </div>`,
    height:
      6 +
      textHeight(`${opening} ${customerName}`, TYPE[size], width - PADDING) +
      textHeight(item, TYPE.body, width - PADDING),
  };
  return rowOf([words, factCell(statusOf(context), context.paper.textWidth - width)]);
};

const whenTaken = (phase, { view, clock }) => {
  const times = inPhase(withoutExtras(view.photos), phase).map((photo) => photo.takenAt);
  const label = t(`pdf.taken.${phase}`, { count: times.length });
  return fact(label, times.length > 0 ? clock.span(times) : t('pdf.none'));
};

/** The tinted box: who did what for whom, where and when. */
export const details = (context) => {
  const { view, paper, clock } = context;
  const { job, letterhead } = view;
  const isLong = ({ lines }) => sum(lines.map((line) => line.length)) > LONGEST_IN_A_COLUMN;
  const item = fact(t('common.field.itemDescription'), job.itemDescription);
  const facts = [
    fact(t('pdf.worker'), letterhead.workerName ?? letterhead.businessName),
    fact(t('common.field.siteAddress'), job.siteAddress),
    fact(t('pdf.contact'), job.customerPhone, job.customerEmail),
    ...(isLong(item) ? [item] : []),
  ].filter(({ lines }) => lines.length > 0);
  const times = [
    ...PHASES.map((phase) => whenTaken(phase, context)),
    job.scheduledAt && fact(t('common.field.scheduledAt'), formatDay(job.scheduledAt)),
  ].filter(Boolean);

  const short = facts.filter((each) => !isLong(each));
  const inColumns = (row) =>
    rowOf(
      row.map((each) => factCell(each, (row.indexOf(each) < 2 ? 0.3 : 0.4) * paper.textWidth)),
      'columns',
    );
  const rows = stack([
    headline(isLong(item) ? null : job.itemDescription, context),
    ...(short.length + times.length > COLUMNS ? [short, times] : [[...short, ...times]])
      .flatMap((group) => inGroupsOf(COLUMNS, group))
      .map(inColumns),
    ...facts
      .filter(isLong)
      .map((each) => rowOf([factCell(each, paper.textWidth, TYPE.caption)], 'fine')),
  ]);
  const smallPrint = `${clock.statement} ${view.photos.length > 0 ? t('pdf.hashes') : ''}`;
  return {
    markup: html`<div class="details spaced">${rows.markup}</div>
      <div class="tiny clock">${smallPrint}</div>`,
    height: GAP + 15 + rows.height + textHeight(smallPrint, TYPE.tiny, 1.1 * paper.textWidth),
  };
};

/** Whatever else a reader of page one alone would miss. */
export const notices = (context) => {
  const { view, corrections } = context;
  const counted = (key, { length: count }) => count > 0 && t(`pdf.notices.${key}`, { count });
  const numbered = (key, isNamed) => {
    const numbers = view.photos.filter(isNamed).map((photo) => photo.number);
    return numbers.length > 0 && t(`pdf.notices.${key}`, { numbers: numbers.join(', ') });
  };
  const lines = [
    counted('corrections', corrections),
    counted('others', view.otherOutcomes),
    numbered('extras', (photo) => photo.isExtra),
    numbered('missing', isNotUploaded),
  ].filter(Boolean);
  return lines.length > 0 && notice(lines.join('\n'), context);
};
