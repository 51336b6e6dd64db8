import {EntryType} from '@domain/queueEntries';

/**
 * One row of the Uploads screen. All pings with the same outcome share a row.
 *
 * @typedef {object} EntryGroup
 * @property {string} id
 * @property {import('@domain/queueEntries').QueueEntry} entry The newest of the group.
 * @property {string[]} entryIds
 */

/**
 * @param {import('@domain/queueEntries').QueueEntry[]} entries
 * @returns {EntryGroup[]}
 */
export const groupEntries = entries => {
  const pings = entries.filter(({type}) => type === EntryType.ping);
  const groups = entries
    .filter(({type}) => type !== EntryType.ping)
    .map(entry => [entry]);
  return [...groups, pings]
    .filter(group => group.length > 0)
    .map(group => ({
      id: group[0].id,
      entry: group.at(-1),
      entryIds: group.map(({id}) => id),
    }));
};
