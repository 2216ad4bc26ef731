/** Icons by question id and option id. An option that is not listed has no icon. */
export const OPTION_ICONS = {
  concerns: {
    anxiety: 'weather-windy',
    depression: 'weather-cloudy',
    sleep: 'weather-night',
    focus: 'target',
    mood_swings: 'sine-wave',
    other: 'dots-horizontal',
  },
  duration: {
    weeks: 'calendar-week-outline',
    months: 'calendar-month-outline',
    years: 'calendar-multiple',
    recurring: 'waves',
  },
  impact: {
    mild: 'weather-partly-cloudy',
    moderate: 'weather-cloudy',
    severe: 'weather-pouring',
  },
  goals: {
    worry_less: 'leaf',
    sleep_better: 'weather-night',
    enjoy_life: 'emoticon-happy-outline',
    stay_focused: 'target',
    steady_mood: 'scale-balance',
    feel_connected: 'account-heart-outline',
  },
  history: {
    never: 'sprout-outline',
    past: 'history',
    current: 'hand-heart-outline',
  },
  treatment: {
    medication: 'pill',
    therapy: 'forum-outline',
    both: 'set-center',
    unsure: 'help-circle-outline',
  },
  days: {
    weekdays: 'calendar-week-outline',
    weekends: 'calendar-weekend-outline',
  },
  times: {
    morning: 'weather-sunset-up',
    afternoon: 'white-balance-sunny',
    evening: 'weather-night',
  },
};
