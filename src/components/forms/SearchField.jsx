import { TextField } from './TextField';

export function SearchField({ label, ...inputProps }) {
  return (
    <TextField
      icon="magnify"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      clearButtonMode="while-editing"
      {...inputProps}
    />
  );
}
