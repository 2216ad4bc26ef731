import moment from 'moment';

const MINUTES_PER_DAY = 24 * 60;
const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const DEFAULT_START_MINUTE = 9 * 60;
const DEFAULT_DURATION_MINUTES = 3 * 60;

/** Returns the form's days. A day that is switched off keeps its blocks until it is saved. */
export function groupBlocksByDay(blocks) {
  return ISO_WEEKDAYS.map(weekday =>
    buildDay(
      weekday,
      blocks.filter(block => block.weekday === weekday),
    ),
  );
}

export function getEnabledBlocks(days) {
  return days.filter(day => day.isEnabled).flatMap(day => day.blocks);
}

export function buildDay(weekday, blocks) {
  return {
    weekday,
    isEnabled: blocks.length > 0,
    blocks: [...blocks].sort(
      (first, second) => first.startMinute - second.startMinute,
    ),
  };
}

/** Suggests evaluations for an empty day, and otherwise follow-ups after its last block. */
export function suggestBlock({ weekday, blocks }) {
  const lastBlock = blocks.at(-1);
  const startMinute =
    (lastBlock?.endMinute ?? DEFAULT_START_MINUTE) % MINUTES_PER_DAY;
  return {
    weekday,
    startMinute,
    endMinute: Math.min(
      startMinute + DEFAULT_DURATION_MINUTES,
      MINUTES_PER_DAY,
    ),
    visitType: lastBlock ? 'follow_up' : 'evaluation',
  };
}

export function findOverlappingBlock(block, otherBlocks) {
  return otherBlocks.find(
    other =>
      other.startMinute < block.endMinute &&
      block.startMinute < other.endMinute,
  );
}

/** Converts 870 to "14:30". */
export function formatPickerTime(minute) {
  return formatMinute(minute, 'HH:mm');
}

/** Converts "14:30" to 870. */
export function parseStartTime(time) {
  return moment.duration(time).asMinutes();
}

/** As parseStartTime, except that "00:00" is the end of the day. */
export function parseEndTime(time) {
  return parseStartTime(time) || MINUTES_PER_DAY;
}

/** "9 AM–12 PM" or "1–5:30 PM". */
export function formatBlockTimes({ startMinute, endMinute }) {
  const getPattern = minute => (minute % 60 === 0 ? 'h' : 'h:mm');
  const getHalfDay = minute => Math.floor(minute / (MINUTES_PER_DAY / 2));
  const startSuffix =
    getHalfDay(startMinute) === getHalfDay(endMinute) ? '' : ' A';
  const start = formatMinute(
    startMinute,
    getPattern(startMinute) + startSuffix,
  );
  return `${start}–${formatMinute(endMinute, `${getPattern(endMinute)} A`)}`;
}

function formatMinute(minute, pattern) {
  return moment.utc(0).add(minute, 'minutes').format(pattern);
}
