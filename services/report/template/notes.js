import { t } from '../../../data/i18n';
import { notesInReport } from '../../../rules/arrangeJob';
import { html, typed } from './html';
import { textHeight } from './measure';
import { section } from './parts';
import { NOTE_GAP, TYPE } from './styles';

export const notes = ({ view, paper, clock, flagsOf, flagTextOf }) => {
  const entry = (note, flag) => ({
    markup: html`<div class="entry note">
      <div class="small lead">
        ${clock.time(note.createdAt)}${flag && html` · <span class="flag">${flag}</span>`}
      </div>
      ${typed(note.text)}
    </div>`,
    height: NOTE_GAP + TYPE.small.line + textHeight(note.text, TYPE.body, paper.textWidth),
  });
  // A note that was deleted before any sign-off was never part of what a customer saw.
  const deleted = notesInReport(view.deletedNotes).filter((note) => flagsOf(note).changedAfter);
  return section(t('pdf.notes.title'), t('pdf.notes.hint'), [
    ...notesInReport(view.notes).map((note) => entry(note, flagTextOf(note))),
    ...deleted.map((note) =>
      entry(note, t('pdf.notes.deleted', { event: flagsOf(note).changedAfter })),
    ),
  ]);
};
