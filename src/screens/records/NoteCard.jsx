import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useVisitFormat } from '../../hooks/useVisitFormat';

// More than two lines can show, and little enough for a screen reader to speak.
const PREVIEW_LENGTH = 240;

/** A signed note in a list, with its first lines. */
export function NoteCard({ note, trailing, onPress }) {
  const { formatVisitTitle } = useVisitFormat();

  return (
    <Card onPress={onPress}>
      <ListRow
        icon="clipboard-text-outline"
        title={formatVisitTitle(note.visit)}
        subtitle={note.clinician.displayName}
        trailing={trailing}
        hasChevron
      />
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {note.body.slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ')}
      </Text>
    </Card>
  );
}
