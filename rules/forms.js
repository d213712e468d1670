import { z } from 'zod';
import { day, email, fail, line, optional, paragraph, phone } from './fields.js';
import { LIMITS } from './limits.js';

export const SERVICE_TYPES = ['delivery', 'installation', 'detailing', 'cleaning', 'other'];
export const PHASES = ['before', 'after'];
export const REFUSAL_KINDS = ['unattended', 'deliveryRefused'];

/** The details that a customer signs for and a report prints. */
export const jobForm = z.object({
  reference: line(LIMITS.reference, 'referenceRequired'),
  serviceType: z.enum(SERVICE_TYPES),
  customerName: line(LIMITS.customerName, 'customerNameRequired'),
  customerPhone: phone,
  customerEmail: email(),
  siteAddress: paragraph(LIMITS.address),
  itemDescription: paragraph(LIMITS.itemDescription),
  scheduledAt: day,
});

export const editJobForm = jobForm.extend({ privateNote: paragraph(LIMITS.privateNote) });

export const newJobForm = editJobForm.extend({ notes: paragraph(LIMITS.note) });

export const noteForm = z.object({ text: paragraph(LIMITS.note, 'noteRequired') });

/** Where an unsaved edit of a note is kept. It holds the note's text, so it goes when that does. */
export const noteDraft = ({ id, jobId }) => ({ name: `note ${id}`, jobId });

export const captionForm = z.object({ caption: line(LIMITS.caption) });

export const acknowledgementForm = z.object({
  ackText: paragraph(LIMITS.acknowledgement, 'acknowledgementRequired'),
});

/** A blank default goes back to each service's own wording. */
export const defaultAcknowledgementForm = z.object({ ackText: paragraph(LIMITS.acknowledgement) });

export const signerForm = z.object({ signerName: line(LIMITS.personName, 'nameRequired') });

/** With a `refusalKind`, the reason is only what the worker adds to it, and may be blank. */
export const refusalForm = z
  .object({
    refusalKind: optional(z.enum(REFUSAL_KINDS)),
    refusalReason: paragraph(LIMITS.refusalReason),
    signerName: line(LIMITS.personName),
  })
  .transform((refusal, context) => {
    const isUnattended = refusal.refusalKind === 'unattended';
    if (!refusal.refusalKind && !refusal.refusalReason) {
      fail(context, 'reasonRequired', {}, 'refusalReason');
    }
    if (!isUnattended && !refusal.signerName) fail(context, 'nameRequired', {}, 'signerName');
    return { ...refusal, signerName: isUnattended ? '' : refusal.signerName };
  });

export const reopeningForm = z.object({ reason: paragraph(LIMITS.reopeningReason) });
