import { Stack } from './Stack';
import { Text } from './Text';

/** The title and explanation at the top of a form or detail screen. */
export function Headline({ title, subtitle, align }) {
  return (
    <Stack gap="xs">
      <Text role="heading" variant="title" align={align}>
        {title}
      </Text>
      {subtitle ? (
        <Text color="textSecondary" align={align}>
          {subtitle}
        </Text>
      ) : null}
    </Stack>
  );
}
