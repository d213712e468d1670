import { z } from 'zod';
import { day, email, line, paragraph, phone } from './fields.js';
import { LIMITS } from './limits.js';

export const SERVICE_TYPES = ['delivery', 'installation', 'detailing', 'cleaning', 'other'];
export const PHASES = ['before', 'after'];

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

export const newJobForm = jobForm.extend({ notes: paragraph(LIMITS.note) });

export const noteForm = z.object({ text: paragraph(LIMITS.note, 'noteRequired') });

export const captionForm = z.object({ caption: line(LIMITS.caption) });

export const acknowledgementForm = z.object({
  ackText: paragraph(LIMITS.acknowledgement, 'acknowledgementRequired'),
});

export const signerForm = z.object({ signerName: line(LIMITS.personName, 'nameRequired') });

export const refusalForm = signerForm.extend({
  refusalReason: paragraph(LIMITS.refusalReason, 'reasonRequired'),
});

export const reopeningForm = z.object({ reason: paragraph(LIMITS.reopeningReason) });
