import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { flattenPages } from '../../../api/endpointOptions';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { SectionQueryState } from '../../../components/SectionQueryState';
import { SkeletonRows } from '../../../components/Skeleton';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 25;

/** The first rows of a PAGINATED query and "Show more", for a screen with several lists. */
export function PagedSection({
  title,
  query,
  renderRow,
  emptyIcon,
  emptyTitle,
  emptyMessage,
  onEmptyPress,
}) {
  const { t } = useTranslation();
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  const rows = flattenPages(query.currentData) ?? [];

  function showMoreRows() {
    const nextRowLimit = Math.min(rowLimit, rows.length) + ROW_COUNT_STEP;
    setRowLimit(nextRowLimit);
    if (nextRowLimit > rows.length && query.hasNextPage) {
      query.fetchNextPage();
    }
  }

  return (
    <>
      <SectionHeader title={title} />
      <SectionQueryState
        query={query}
        skeleton={<SkeletonRows count={2} />}
        errorTitle={t('loadFailed')}
      >
        {() =>
          rows.length === 0 ? (
            <Card onPress={onEmptyPress}>
              <ListRow
                icon={emptyIcon}
                tone={onEmptyPress ? 'primary' : 'neutral'}
                title={emptyTitle}
                subtitle={emptyMessage}
                hasChevron={Boolean(onEmptyPress)}
              />
            </Card>
          ) : (
            rows
              .slice(0, rowLimit)
              .map(row => <Fragment key={row.id}>{renderRow(row)}</Fragment>)
          )
        }
      </SectionQueryState>
      {(rows.length > rowLimit || query.hasNextPage) && (
        <Button
          label={t('chart:showMore')}
          variant="text"
          isCompact
          isLoading={query.isFetchingNextPage}
          onPress={showMoreRows}
        />
      )}
    </>
  );
}
