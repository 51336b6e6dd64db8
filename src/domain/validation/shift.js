import {date, object} from 'yup';
import {buildRequiredText} from './fields';

const MAX_REASON_LENGTH = 300;
const MAX_DURATION_MS = 24 * 60 * 60 * 1000;

const buildEndTest = (code, isValid) => ({
  name: code,
  message: `shifts:fieldErrors.endedAt.${code}`,
  test: (endedAt, {parent: {startedAt}}) =>
    !startedAt || !endedAt || isValid(startedAt, endedAt),
});

/** A correction, or a missed shift. */
export const shiftSchema = object({
  startedAt: date().required('shifts:fieldErrors.startedAt.required'),
  endedAt: date()
    .required('shifts:fieldErrors.endedAt.required')
    .test(buildEndTest('before_start', (start, end) => end > start))
    .test(buildEndTest('in_future', (start, end) => end <= Date.now()))
    .test(
      buildEndTest(
        'shift_too_long',
        (start, end) => end - start <= MAX_DURATION_MS,
      ),
    ),
  reason: buildRequiredText(MAX_REASON_LENGTH, 'shifts:editor.reasonRequired'),
});
