import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import { findInSource } from '../../test/findInSource';

test('every literal icon name in the source is in the font', () => {
  const names = findInSource(
    /(?:\b(?:icon|confirmIcon)(?:=|: )|<Icon\s+name=)['"]([\w-]+)['"]/g,
  );

  expect(names.filter(name => !(name in glyphMap))).toEqual([]);
});
