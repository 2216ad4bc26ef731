import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, Keyboard, StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../hooks/useServices';
import { createStyleHook } from '../../theme/createStyleHook';
import { radius, sizes, spacing } from '../../theme/tokens';
import { PhotoSourceSheet } from './PhotoSourceSheet';

/** One side of the insurance card. `name` is "cardFront" or "cardBack". */
export function CardPhotoField({ form, name }) {
  const { t } = useTranslation();
  const { imagePicker } = useServices();
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { value: photo, onChange } = useController({
    control: form.control,
    name,
  }).field;
  const uri = photo?.uri;

  // A card is health data, so its temporary file lasts only as long as it is shown.
  useEffect(
    () => (uri ? () => imagePicker.deletePhoto(uri) : undefined),
    [imagePicker, uri],
  );

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <View style={styles.field}>
      {photo ? (
        <AddedPhoto name={name} uri={uri} onRemove={() => onChange(null)} />
      ) : (
        <Touchable onPress={openSheet} style={[styles.tile, styles.emptyTile]}>
          <Icon name="camera-plus-outline" size={28} color="primary" />
          <Text variant="action" color="primary" align="center">
            {t(`onboarding:card.${name}.add`)}
          </Text>
        </Touchable>
      )}
      {isSheetVisible && (
        <PhotoSourceSheet
          title={t(`onboarding:card.${name}.title`)}
          onPick={onChange}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </View>
  );
}

/** A saved photo has no `uri` and is drawn as an icon, which keeps it out of the image disk cache. */
function AddedPhoto({ name, uri, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.tile, styles.addedTile]}>
      {uri ? (
        <Image
          aria-label={t(`onboarding:card.${name}.title`)}
          source={{ uri }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="card-account-details-outline" size={40} color="info" />
      )}
      <Pill
        icon="check"
        tone="success"
        label={t(`onboarding:card.${name}.added`)}
      />
      <Touchable
        aria-label={t(`onboarding:card.${name}.remove`)}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.removeIcon}>
          <Icon name="close" size={16} color="surface" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  field: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    gap: spacing.xs,
    minHeight: 110,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.button,
    overflow: 'hidden',
  },
  emptyTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  addedTile: {
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: spacing.lg,
    borderColor: colors.controlBorder,
    backgroundColor: colors.infoContainer,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  removeIcon: {
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.textSecondary,
  },
}));
