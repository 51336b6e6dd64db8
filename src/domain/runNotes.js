import {object, string} from 'yup';

const MAX_NOTE_LENGTH = 2000;

export const BLOCKER_REASONS = ['no_access', 'unsafe', 'no_gps', 'other'];

/** Counts code points, as the server does, and casts an empty note to null. */
const noteSchema = string()
  .trim()
  .transform(note => note || null)
  .nullable()
  .default(null)
  .test(
    'length',
    () => ({key: 'run:noteTooLong', values: {max: MAX_NOTE_LENGTH}}),
    note => [...(note ?? '')].length <= MAX_NOTE_LENGTH,
  );

export const completionSchema = object({note: noteSchema});

export const blockerSchema = object({
  reason: string().required('run:blocker.reasonRequired'),
  note: noteSchema,
});
