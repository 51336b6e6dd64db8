import {findRecord} from './problems';

/** An item fails its check when its id is in `state.alteredMediaIds`. */
const checkIntegrity = (state, item) =>
  Object.assign(item, {
    integrityStatus: state.alteredMediaIds?.includes(item.id)
      ? 'failed'
      : item.integrityStatus,
    integrityCheckedAt: new Date().toISOString(),
  });

export const mediaRoutes = {
  'POST /media/{id}/integrity-check': ({state, params}) =>
    checkIntegrity(state, findRecord(state.media, params.id)),
  'POST /jobs/{id}/integrity-check': ({state, params}) => ({
    items: state.media
      .filter(({jobId}) => jobId === params.id)
      .map(item => checkIntegrity(state, item)),
  }),
};
