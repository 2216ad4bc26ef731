export const CRISIS_NUMBER = '988';

export const CRISIS_URLS = {
  call: `tel:${CRISIS_NUMBER}`,
  text: `sms:${CRISIS_NUMBER}`,
  chat: 'https://988lifeline.org',
  emergency: 'tel:911',
};
