/** The reason that the server's end event gives for each final appointment status. */
export const END_REASON_BY_STATUS = {
  completed: 'visit_completed',
  cancelled: 'visit_cancelled',
  no_show: 'visit_missed',
};
