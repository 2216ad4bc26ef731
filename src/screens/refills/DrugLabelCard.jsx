import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useOpenUrl } from '../../hooks/useOpenUrl';

export function DrugLabelCard({ medication }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { labelTitle, labelUrl } = medication;

  return (
    <Card>
      <ListRow
        icon="file-document-outline"
        tone="info"
        title={t('medications:label.title')}
        subtitle={labelTitle ?? t('medications:label.missing')}
      />
      {labelUrl ? (
        <>
          <Button
            role="link"
            label={t('medications:label.open')}
            icon="open-in-new"
            variant="outline"
            isCompact
            requiresConnection
            onPress={() => openUrl(labelUrl)}
          />
          <Text variant="caption" color="textSecondary" align="center">
            {t('medications:label.source')}
          </Text>
        </>
      ) : null}
    </Card>
  );
}
