export function buildPage(results = [], next = null) {
  return { next, results };
}
