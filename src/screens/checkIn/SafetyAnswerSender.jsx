export function SafetyAnswerSender() {
  return null;
}
