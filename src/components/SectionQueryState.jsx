import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { Skeleton } from './Skeleton';
import { TextLink } from './TextLink';

/** QueryState for one section of a screen: a failure is a banner, so the rest stays usable. */
export function SectionQueryState({ query, skeleton, errorTitle, children }) {
  const { t } = useTranslation();

  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  if (query.isError && !query.isFetching) {
    return (
      <Banner
        role="alert"
        tone="warning"
        icon="cloud-alert-outline"
        title={errorTitle}
        action={
          <TextLink
            label={t('actions.retry')}
            color="warning"
            onPress={query.refetch}
          />
        }
      />
    );
  }
  return <Skeleton>{skeleton}</Skeleton>;
}
