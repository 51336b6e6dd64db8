import {pickNewerPosition} from '@domain/liveMap';
import {baseApi} from './baseApi';

/** @typedef {{period: 'week' | 'two_weeks' | 'month', offset: number}} HoursRange */

// The business's time zone, week start and plan all change the totals.
const HOURS_TAGS = ['Shift', 'Staff', 'Profile'];

const findMember = (liveMap, shiftId) =>
  liveMap?.staff.find(member => member.shiftId === shiftId);

export const shiftsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getLiveMap: build.query({
      query: () => '/live-map',
      // A live event can be newer than a response that was already in flight.
      merge: (cached, {staff, jobs}) => {
        cached.staff = staff.map(member => ({
          ...member,
          position: pickNewerPosition(
            findMember(cached, member.shiftId)?.position,
            member.position,
          ),
        }));
        cached.jobs = jobs;
      },
      providesTags: ['LiveMap', 'Job', 'Shift', 'Staff'],
    }),
    getHours: build.query({
      query: params => ({url: '/hours', params}),
      providesTags: HOURS_TAGS,
    }),
    getTimesheet: build.query({
      query: ({userId, ...params}) => ({
        url: `/staff/${userId}/timesheet`,
        params,
      }),
      providesTags: HOURS_TAGS,
    }),
    getShift: build.query({
      query: id => `/shifts/${id}`,
      providesTags: ['Shift'],
    }),
    /** Corrects the shift `shiftId`, or without one adds a missed shift for `userId`. */
    saveShift: build.mutation({
      query: ({userId, shiftId, ...data}) => ({
        method: 'POST',
        url: shiftId
          ? `/shifts/${shiftId}/corrections`
          : `/staff/${userId}/shifts`,
        data,
      }),
      invalidatesTags: shift => (shift ? ['Shift', 'Staff', 'Review'] : []),
    }),
  }),
});

export const {
  useGetHoursQuery,
  useGetLiveMapQuery,
  useGetShiftQuery,
  useGetTimesheetQuery,
  useSaveShiftMutation,
} = shiftsApi;

const selectLiveMapQuery = shiftsApi.endpoints.getLiveMap.select();

/** @type {(state: object, shiftId: string) => boolean} */
export const selectIsShiftOnMap = (state, shiftId) =>
  Boolean(findMember(selectLiveMapQuery(state).data, shiftId));

/**
 * Moves a pin of the cached live map. Requires `selectIsShiftOnMap`.
 *
 * @param {{shiftId: string, position: import('@api/schema').LocationPing}} event
 */
export const moveStaffPin = ({shiftId, position}) =>
  shiftsApi.util.updateQueryData('getLiveMap', undefined, liveMap => {
    const member = findMember(liveMap, shiftId);
    member.position = pickNewerPosition(member.position, position);
  });
