import { DeviceTestScreen } from '../../screens/visit/devices/DeviceTestScreen';
import { VisitRoomScreen } from '../../screens/visit/VisitRoomScreen';

const routes = [
  { name: 'VisitRoom', component: VisitRoomScreen },
  { name: 'DeviceTest', component: DeviceTestScreen },
];

export const visitRoutes = { patient: routes, clinician: routes };
