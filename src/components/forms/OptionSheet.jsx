import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { sizes, spacing } from '../../theme/tokens';
import { matchesSearch } from '../../utils/matchesSearch';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { SearchField } from './SearchField';

const MIN_SEARCHABLE_COUNT = 8;

/**
 * `options` is `[{ value, label, keywords?, isPinned? }]`. A long list gets a search field,
 * which also matches `keywords` and never hides a pinned option. Mount it to show it.
 */
export function OptionSheet({ title, options, value, onSelect, onClose }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_COUNT;
  const visibleOptions = searchOptions(options, searchText);

  function selectOption(option) {
    onClose();
    onSelect(option.value);
  }

  return (
    <Sheet isVisible title={title} onClose={onClose}>
      {isSearchable && (
        <SearchField
          label={t('actions.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {visibleOptions.length === 0 && (
        <Text color="textSecondary">
          {t('noSearchResults', { query: searchText })}
        </Text>
      )}
      {/* The minimum height keeps the search field still while the list shrinks. */}
      <View
        role="radiogroup"
        aria-label={title}
        style={isSearchable && { minHeight: height * 0.75 }}
      >
        {visibleOptions.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectOption(option)}
              style={styles.option}
            >
              <Text
                variant={isSelected ? 'label' : 'body'}
                color={isSelected || option.isPinned ? 'primary' : 'text'}
              >
                {option.label}
              </Text>
              {isSelected && <Icon name="check" color="primary" />}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

/** Options whose label or keywords start with `searchText` come first. */
function searchOptions(options, searchText) {
  const prefix = searchText.trim().toLowerCase();
  const hasPrefix = ({ label, keywords = '' }) =>
    [label, keywords].some(text => text.toLowerCase().startsWith(prefix));
  const matches = options.filter(
    ({ label, keywords = '', isPinned }) =>
      isPinned || matchesSearch(`${label} ${keywords}`, searchText),
  );

  return [
    ...matches.filter(hasPrefix),
    ...matches.filter(option => !hasPrefix(option)),
  ];
}

const useStyles = createStyleHook(colors => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
