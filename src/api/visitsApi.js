/** @import { CallAccess, VisitLocation, VisitRoom } from './schema' */
import { api } from './api';
import { dispatchOnSuccess } from './endpointOptions';

/** Join sends the cached location, so it cannot wait for the live update's refetch. */
const cacheLocation = dispatchOnSuccess((location, { id }) =>
  api.util.updateQueryData('getVisitRoom', id, room => ({ ...room, location })),
);

const visitsApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {VisitRoom} */
    getVisitRoom: build.query({
      query: id => ({ url: `/appointments/${id}/room` }),
      providesTags: ['Appointments'],
    }),
    /** @returns {CallAccess} */
    getCallAccess: build.query({
      query: id => ({ url: `/appointments/${id}/call` }),
    }),
    /** @returns {VisitLocation} */
    confirmVisitLocation: build.mutation({
      query: ({ id, location }) => ({
        url: `/appointments/${id}/location`,
        method: 'PUT',
        body: location,
      }),
      onQueryStarted: cacheLocation,
    }),
  }),
});

export const {
  useConfirmVisitLocationMutation,
  useGetVisitRoomQuery,
  useLazyGetCallAccessQuery,
} = visitsApi;
