import {object, string} from 'yup';
import {buildOptionalText} from './fields';

const MAX_NOTE_LENGTH = 1000;

export const BLOCKER_REASONS = ['no_access', 'unsafe', 'no_gps', 'other'];

export const completionSchema = object({
  note: buildOptionalText(MAX_NOTE_LENGTH),
});

export const blockerSchema = completionSchema.shape({
  reason: string().required('run:blocker.reasonRequired'),
});
