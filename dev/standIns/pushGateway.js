import { createPushGateway } from '../../src/services/push/createPushGateway';
import { createScriptedPushGateway } from '../scriptedPushGateway';

const SCRIPT = [
  {
    delayMs: 2000,
    notification: {
      displayId: 'scripted-1',
      title: 'It’s time',
      body: 'This one opens the Check in tab.',
      target: { type: 'check-in', id: 'today' },
    },
  },
  {
    delayMs: 10000,
    notification: {
      displayId: 'scripted-2',
      title: 'You have a new result',
      body: 'This one belongs to another account.',
      target: { type: 'lab', id: '00000000-0000-4000-8000-000000000000' },
    },
  },
];

/** The real gateway, or at /app?push=scripted one that plays SCRIPT. */
export function createPreviewPushGateway(options) {
  const isScripted =
    new URLSearchParams(location.search).get('push') === 'scripted';
  return isScripted
    ? createScriptedPushGateway({ ...options, script: SCRIPT })
    : createPushGateway(options);
}
