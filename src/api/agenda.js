import {baseApi} from './baseApi';

/** What a staff member's phone holds for offline work. */
export const agendaApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getAgenda: build.query({
      query: () => '/agenda',
      transformResponse: response => response.items,
      providesTags: (jobs = []) => [
        'Job',
        'Media',
        ...jobs.map(({id}) => ({type: 'Job', id})),
      ],
    }),
    getCurrentShift: build.query({
      query: () => '/shifts/current',
      transformResponse: response => response.shift,
      providesTags: ['Shift'],
    }),
  }),
});

export const {useGetAgendaQuery, useGetCurrentShiftQuery} = agendaApi;

const selectAgendaQuery = agendaApi.endpoints.getAgenda.select();
const selectCurrentShiftQuery = agendaApi.endpoints.getCurrentShift.select();

/** @returns {import('@api/schema').JobDetail[] | undefined} */
export const selectServerAgenda = state => selectAgendaQuery(state).data;

/** @returns {import('@api/schema').Shift | null | undefined} */
export const selectServerShift = state => selectCurrentShiftQuery(state).data;
