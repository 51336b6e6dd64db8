import {ApiError} from '@api/errors';
import {EntryType} from '@domain/queueEntries';

const SHIFT_LANE = 'shift';
const SHIFT_START_LANE = 'shiftStart';

const FILE_TYPES = {photo: 'image/jpeg', video: 'video/mp4'};

const getJobLane = jobId => `job:${jobId}`;
const getCustomerLane = customerId => `customer:${customerId}`;

/**
 * An entry is sent once no earlier waiting entry holds one of its awaited lanes.
 *
 * @typedef {object} EntryDefinition
 * @property {(payload: object) => {held: string[], awaited: string[]}} getLanes
 * @property {(payload: object) => 'request' | 'ping' | 'photo' | 'video'} getChannel
 * @property {string[]} tags The cached queries that a success changes.
 * @property {(batch: import('@domain/queueEntries').QueueEntry[], context: object) => Promise<unknown>} sendBatch
 *   Only pings have batches of more than one entry.
 */

const createLanes = (lane, ...otherAwaitedLanes) => ({
  held: [lane],
  awaited: [lane, ...otherAwaitedLanes],
});

const getJobLanes = ({jobId}) => createLanes(getJobLane(jobId));

const defineRequest = ({getLanes, tags, buildRequest}) => ({
  getLanes,
  getChannel: () => 'request',
  tags,
  sendBatch: async ([{id, payload}], {apiClient, signal}) => {
    const response = await apiClient.request({
      method: 'POST',
      headers: {'Idempotency-Key': id},
      signal,
      ...buildRequest(payload),
    });
    return response.data;
  },
});

const defineJobAction = (action, getLanes = getJobLanes) =>
  defineRequest({
    getLanes,
    tags: ['Job'],
    buildRequest: ({jobId, ...data}) => ({
      url: `/jobs/${jobId}/${action}`,
      data,
    }),
  });

const defineRecordWrites = ({url, getLanes, tags}) => ({
  creation: defineRequest({
    getLanes,
    tags,
    buildRequest: data => ({url, data}),
  }),
  update: defineRequest({
    getLanes,
    tags,
    buildRequest: ({id, ...data}) => ({
      method: 'PUT',
      url: `${url}/${id}`,
      data,
    }),
  }),
});

const jobWrites = defineRecordWrites({
  url: '/jobs',
  getLanes: ({id, customerId}) =>
    createLanes(getJobLane(id), getCustomerLane(customerId)),
  tags: ['Job', 'Customer', 'Staff', 'LiveMap'],
});

const customerWrites = defineRecordWrites({
  url: '/customers',
  getLanes: ({id}) => createLanes(getCustomerLane(id)),
  tags: ['Customer', 'Job'],
});

const sendPings = async (batch, {apiClient, signal}) => {
  const data = {
    shiftId: batch[0].payload.shiftId,
    pings: batch.map(({payload: {shiftId, ...ping}}) => ping),
  };
  return (await apiClient.post('/pings', data, {signal})).data;
};

const uploadMedia = async ([entry], context) => {
  const {services, fileTransfers, signal, onProgress} = context;
  const {path, ...metadata} = entry.payload;
  // Android uploads an absent file as an empty part, which would fail the integrity check.
  if (!(await services.files.getFileSize(path))) {
    throw new ApiError({status: 410, code: 'file_missing'});
  }
  const result = await fileTransfers.uploadFile({
    path: '/media',
    fields: {
      metadata: JSON.stringify({...metadata, sentAt: new Date().toISOString()}),
    },
    file: {
      uri: services.files.getUri(path),
      name: path.split('/').at(-1),
      type: FILE_TYPES[metadata.kind],
    },
    onProgress,
    signal,
  });
  if (result?.status === 'integrity_failed') {
    throw new ApiError({status: 422, code: 'integrity_failed'});
  }
  const isHashConfirmed =
    result?.status === 'uploaded' && result.sha256 === metadata.sha256;
  if (!isHashConfirmed && result?.status !== 'deleted') {
    throw new ApiError({code: 'invalid_response'});
  }
  return result;
};

/** @type {Record<string, EntryDefinition>} */
export const ENTRY_DEFINITIONS = {
  [EntryType.shiftStart]: defineRequest({
    getLanes: () => ({
      held: [SHIFT_LANE, SHIFT_START_LANE],
      awaited: [SHIFT_LANE],
    }),
    tags: ['Shift'],
    buildRequest: data => ({url: '/shifts', data}),
  }),
  [EntryType.shiftEnd]: defineRequest({
    getLanes: () => createLanes(SHIFT_LANE),
    tags: ['Shift'],
    buildRequest: ({shiftId, ...data}) => ({
      url: `/shifts/${shiftId}/end`,
      data,
    }),
  }),
  [EntryType.ping]: {
    getLanes: () => ({held: [], awaited: [SHIFT_START_LANE]}),
    getChannel: () => 'ping',
    tags: [],
    sendBatch: sendPings,
  },
  [EntryType.jobStart]: defineJobAction('start', ({jobId}) =>
    createLanes(getJobLane(jobId), SHIFT_START_LANE),
  ),
  [EntryType.jobCompletion]: defineJobAction('complete'),
  [EntryType.jobBlocker]: defineJobAction('blockers'),
  [EntryType.mediaUpload]: {
    getLanes: getJobLanes,
    getChannel: ({kind}) => kind,
    tags: ['Job', 'Media'],
    sendBatch: uploadMedia,
  },
  [EntryType.mediaDeletion]: defineRequest({
    getLanes: getJobLanes,
    tags: ['Job', 'Media'],
    buildRequest: ({mediaId, ...data}) => ({
      url: `/media/${mediaId}/deletion`,
      data,
    }),
  }),
  [EntryType.jobCreation]: jobWrites.creation,
  [EntryType.jobUpdate]: jobWrites.update,
  [EntryType.customerCreation]: customerWrites.creation,
  [EntryType.customerUpdate]: customerWrites.update,
};
