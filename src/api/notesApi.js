/** @import { Addendum, PaginatedVisitSummaryList, VisitNote } from './schema' */
import { api } from './api';
import { PAGINATED } from './endpointOptions';

/** A slow response must not replace the text of a save that overtook it. */
export function pickNewerNote(cachedNote, receivedNote) {
  return receivedNote.revision >= cachedNote.revision
    ? receivedNote
    : cachedNote;
}

// A note's `id` is the id of its appointment.
export const notesApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {PaginatedVisitSummaryList} */
    getSignedNotes: build.infiniteQuery({
      ...PAGINATED,
      query: ({ queryArg: patientId, pageParam }) => ({
        url: `/patients/${patientId}/notes`,
        params: { cursor: pageParam },
      }),
      providesTags: ['Notes'],
    }),
    /** @returns {VisitNote} */
    getNote: build.query({
      query: id => ({ url: `/appointments/${id}/note` }),
      merge: pickNewerNote,
      providesTags: ['Notes', 'Appointments'],
    }),
    /** @returns {VisitNote} */
    saveNote: build.mutation({
      query: ({ id, ...body }) => ({
        url: `/appointments/${id}/note`,
        method: 'PUT',
        body,
      }),
      // Only the first save changes the chart, which marks the visits that have a draft.
      invalidatesTags: note => (note?.revision === 1 ? ['Patients'] : []),
    }),
    /** @returns {VisitNote} */
    signNote: build.mutation({
      query: ({ id, ...body }) => ({
        url: `/appointments/${id}/note/sign`,
        method: 'POST',
        body,
      }),
      invalidatesTags: ['Notes'],
    }),
    /** @returns {Addendum} */
    addAddendum: build.mutation({
      query: ({ id, ...body }) => ({
        url: `/appointments/${id}/note/addenda`,
        method: 'POST',
        body,
      }),
      invalidatesTags: ['Notes'],
    }),
  }),
});

export const {
  useAddAddendumMutation,
  useGetNoteQuery,
  useGetSignedNotesInfiniteQuery,
} = notesApi;
