import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { api } from '../../../api/api';
import { getAvailableData } from '../../../api/apiErrors';
import { useGetChartQuery } from '../../../api/chartApi';
import { ButtonRow } from '../../../components/ButtonRow';
import { IconButton } from '../../../components/IconButton';
import { PinnedArea } from '../../../components/PinnedArea';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { MedicationsTab } from '../medications/MedicationsTab';
import { PatientAlertBanners } from '../safety/SafetyAlertBanners';
import { ChartHeader } from './ChartHeader';
import { ChartSkeleton } from './ChartSkeleton';
import { AddNoteButton } from './notes/AddNoteButton';
import { NotesTab } from './notes/NotesTab';
import { AddRecordButton } from './records/AddRecordButton';
import { RecordsTab } from './records/RecordsTab';
import { SummaryTab } from './SummaryTab';

const TABS = ['summary', 'notes', 'meds', 'records'];
// What the tabs load besides the chart itself.
const TAB_TAGS = ['CheckIns', 'Notes', 'Medications', 'Labs', 'Documents'];

export function ChartScreen({ navigation, route }) {
  const { patientId } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const chartQuery = useGetChartQuery(patientId);
  const [tab, setTab] = useState('summary');
  const chart = getAvailableData(chartQuery);

  function refreshChart() {
    dispatch(api.util.invalidateTags(TAB_TAGS));
    return chartQuery.refetch();
  }

  return (
    <Screen
      title={t('chart:title')}
      query={chartQuery}
      onRefresh={refreshChart}
      headerAction={
        chart && (
          <IconButton
            icon="message-text-outline"
            label={t('chart:message')}
            onPress={() => navigation.navigate('Messages', { patientId })}
          />
        )
      }
      footer={
        chart && (
          <PinnedArea>
            <ButtonRow>
              <AddRecordButton
                patient={chart.patient}
                onSelect={() => setTab('records')}
              />
              <AddNoteButton chart={chart} />
            </ButtonRow>
          </PinnedArea>
        )
      }
    >
      <QueryState query={chartQuery} skeleton={<ChartSkeleton />}>
        {() => (
          <>
            <ChartHeader chart={chart} />
            <PatientAlertBanners patientId={patientId} />
            <SegmentedControl
              options={TABS.map(value => ({
                value,
                label: t(`chart:tabs.${value}`),
              }))}
              value={tab}
              onChange={setTab}
            />
            {tab === 'summary' && <SummaryTab chart={chart} />}
            {tab === 'notes' && <NotesTab chart={chart} />}
            {tab === 'meds' && <MedicationsTab patientId={patientId} />}
            {tab === 'records' && <RecordsTab patient={chart.patient} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
