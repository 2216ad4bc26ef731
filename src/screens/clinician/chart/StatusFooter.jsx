import { IconText } from '../../../components/IconText';
import { PinnedArea } from '../../../components/PinnedArea';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';

/** A one-row footer: `status` after its `icon`, and a compact button as `children`. */
export function StatusFooter({ icon, color, status, children }) {
  return (
    <PinnedArea>
      <Row gap="md">
        <Stack fill>
          <IconText icon={icon} color={color}>
            {status}
          </IconText>
        </Stack>
        {children}
      </Row>
    </PinnedArea>
  );
}
