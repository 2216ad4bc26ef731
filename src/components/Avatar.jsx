import { Image, StyleSheet, View } from 'react-native';

import { useServices } from '../hooks/useServices';
import { AVATAR_COLORS } from '../theme/colors';
import { radius } from '../theme/tokens';
import { getInitials } from '../utils/names';
import { Text } from './Text';

/** `photoUrl` is a path on the API. The initials stay beneath it, in case it fails to load. */
export function Avatar({ name, photoUrl, size = 40 }) {
  const { apiBaseUrl } = useServices();
  const { foreground, background } = pickColors(name);

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: background },
      ]}
    >
      <Text
        variant="heading"
        allowFontScaling={false}
        style={{
          color: foreground,
          fontSize: size * 0.34,
          lineHeight: size * 0.5,
        }}
      >
        {getInitials(name)}
      </Text>
      {photoUrl ? (
        <Image
          alt=""
          source={{ uri: apiBaseUrl + photoUrl }}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

function pickColors(name) {
  const checksum = Array.from(name).reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
