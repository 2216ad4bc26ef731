/** Formats a North American E.164 number as (518) 555-0142. Others are unchanged. */
export function formatPhoneNumber(phoneNumber) {
  return phoneNumber.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
}
