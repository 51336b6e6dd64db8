import {v4 as createUuid} from 'uuid';

const FIRST_ATTEMPT_TIMEOUT_MS = 8000;

/**
 * @typedef {{status: 'sent', result: object} | {status: 'pending'} | {status: 'rejected', error: import('@api/errors').RequestError}} SubmitOutcome
 */

/**
 * Enqueues a form's write and waits for its first attempt. A rejected entry is
 * removed, because the open form still holds its values and shows the error.
 *
 * @param {import('./offlineQueue').OfflineQueue} queue
 * @param {{type: string, payload: object, label?: string}} write
 * @returns {Promise<SubmitOutcome>}
 */
export const submitEntry = async (queue, write) => {
  const id = createUuid();
  let resolveOutcome;
  const firstOutcome = new Promise(resolve => {
    resolveOutcome = resolve;
  });
  const resolveAsPending = () => resolveOutcome({status: 'pending'});

  const unsubscribe = queue.subscribe((entries, outcome) => {
    if (outcome?.entry.id === id) {
      const {result, error} = outcome;
      resolveOutcome(
        error ? {status: 'rejected', error} : {status: 'sent', result},
      );
    } else if (entries.find(entry => entry.id === id)?.attemptCount > 0) {
      resolveAsPending();
    }
  });
  const timer = setTimeout(resolveAsPending, FIRST_ATTEMPT_TIMEOUT_MS);

  try {
    await queue.enqueue({...write, id});
    // With no request running, the entry is behind another one's backoff.
    if (!queue.getEntries().some(({status}) => status === 'sending')) {
      resolveAsPending();
    }
    const outcome = await firstOutcome;
    if (outcome.status === 'rejected') {
      await queue.removeEntries([id]);
    }
    return outcome;
  } finally {
    unsubscribe();
    clearTimeout(timer);
  }
};
