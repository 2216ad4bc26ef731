import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { useInputStyles } from '../../components/forms/useInputStyles';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { CODE_LENGTH, parseCode } from './parseCode';

/** One invisible input over six boxes, so paste, autofill and screen readers see a single field. */
export function CodeInput({ code, isInvalid, onChange }) {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(code.length, CODE_LENGTH - 1);

  function changeText(text) {
    const newCode = parseCode(text, code);
    if (newCode !== code) {
      onChange(newCode);
    }
  }

  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              inputStyles.box,
              styles.box,
              isFocused && index === activeIndex && inputStyles.focused,
              isInvalid && inputStyles.invalid,
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.6}>
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('auth:code.label')}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, justifyContent: 'center', minHeight: 56 },
  // iOS sends no touches to a view with an opacity below 0.01. The tiny font makes a tap
  // anywhere leave the caret after the last digit.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: 0.02,
    color: 'transparent',
    fontSize: 1,
  },
});
