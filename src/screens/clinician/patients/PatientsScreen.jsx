import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetPatientsInfiniteQuery } from '../../../api/patientsApi';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/forms/SearchField';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { PatientRow } from './PatientRow';

const SEARCH_DELAY_MS = 250;

export function PatientsScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const patientsQuery = useGetPatientsInfiniteQuery(search);

  const emptyState = search ? (
    <EmptyState
      icon="account-search-outline"
      title={t('chart:patients.noMatch')}
      message={t('noSearchResults', { query: search })}
    >
      <Button
        label={t('chart:patients.clearSearch')}
        variant="outline"
        onPress={() => setSearchText('')}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="account-multiple-outline"
      title={t('chart:patients.emptyTitle')}
      message={t('chart:patients.emptyMessage')}
    >
      <Button
        label={t('chart:patients.setHours')}
        onPress={() => navigation.navigate('Availability')}
      />
    </EmptyState>
  );

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('tabs.Patients')}
      query={patientsQuery}
      toolbar={
        <SearchField
          label={t('chart:patients.search')}
          maxLength={100}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <PagedList
        query={patientsQuery}
        empty={emptyState}
        renderRow={patient => (
          <Card
            onPress={() =>
              navigation.navigate('Chart', { patientId: patient.id })
            }
          >
            <PatientRow patient={patient} hasChevron />
          </Card>
        )}
      />
    </Screen>
  );
}
