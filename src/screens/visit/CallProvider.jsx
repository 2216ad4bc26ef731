export function CallProvider({ children }) {
  return children;
}
