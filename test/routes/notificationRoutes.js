import { buildPage } from '../factories/buildPage';
import { buildMessage, buildThread } from '../factories/messages';
import { buildNotificationPreferences } from '../factories/notifications';

export const notificationRoutes = {
  'GET /notifications': buildPage(),
  'GET /notifications/unread-count': { count: 0 },
  'POST /notifications/sync': { results: [], cursor: 0, hasMore: false },
  'POST /notifications/acknowledge': null,
  'POST /notifications/read': null,
  'POST /notifications/read-all': null,
  'GET /notifications/preferences': buildNotificationPreferences(),
  'PATCH /notifications/preferences': ({ body }) =>
    buildNotificationPreferences(body),
  'GET /threads': buildPage(),
  'GET /threads/unread-count': { count: 0 },
  'GET /threads/{patientId}': buildThread(),
  'GET /threads/{patientId}/messages': buildPage(),
  'POST /threads/{patientId}/messages': ({ body }) => buildMessage(body),
  'POST /threads/{patientId}/read': null,
  'POST /threads/{patientId}/resolve': null,
};
