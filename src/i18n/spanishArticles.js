/** "1:30 PM" becomes "la 1:30 PM", and "2:00 PM" becomes "las 2:00 PM". */
export function addTimeArticle(time) {
  return `${time.startsWith('1:') ? 'la' : 'las'} ${time}`;
}

/** "Jue 4 feb" becomes "el jue 4 feb". */
export function addDayArticle(day) {
  return `el ${day.charAt(0).toLowerCase()}${day.slice(1)}`;
}
