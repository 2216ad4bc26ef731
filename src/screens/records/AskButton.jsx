import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';

/** Opens the care team thread with `draft` filled in. */
export function AskButton({ label, draft }) {
  const navigation = useNavigation();

  return (
    <Button
      label={label}
      icon="message-text-outline"
      variant="outline"
      onPress={() => navigation.navigate('Messages', { draft })}
    />
  );
}
