import { getRoutes } from './routes/getRoutes';
import { NativeStack, renderRoutes, STACK_OPTIONS } from './stack';
import { PatientTabs } from './tabs';

export function PatientNavigator() {
  return (
    <NativeStack.Navigator screenOptions={STACK_OPTIONS}>
      <NativeStack.Screen name="Tabs" component={PatientTabs} />
      {renderRoutes(getRoutes('patient'))}
    </NativeStack.Navigator>
  );
}
