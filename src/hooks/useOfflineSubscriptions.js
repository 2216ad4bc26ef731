import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { appointmentsApi } from '../api/appointmentsApi';
import { checkInApi } from '../api/checkInApi';
import { doseApi } from '../api/doseApi';
import { medicationsApi } from '../api/medicationsApi';
import { pharmaciesApi } from '../api/pharmaciesApi';
import { practiceApi } from '../api/practiceApi';
import { recordsApi } from '../api/recordsApi';
import { refillsApi } from '../api/refillsApi';

const OFFLINE_ENDPOINTS = [
  appointmentsApi.endpoints.getUpcomingAppointments,
  appointmentsApi.endpoints.getPastAppointments,
  recordsApi.endpoints.getPlan,
  recordsApi.endpoints.getVisitSummaries,
  recordsApi.endpoints.getLabResults,
  recordsApi.endpoints.getDocuments,
  medicationsApi.endpoints.getMedications,
  refillsApi.endpoints.getRefills,
  pharmaciesApi.endpoints.getPharmacies,
  checkInApi.endpoints.getCheckInStatus,
  checkInApi.endpoints.getQuestionnaires,
  checkInApi.endpoints.getTrends,
  doseApi.endpoints.getDoseSchedule,
  practiceApi.endpoints.getPractice,
];

/** Keeps the patient's data cached and current, even for screens that they never open. */
export function useOfflineSubscriptions() {
  const dispatch = useDispatch();

  useEffect(() => {
    const subscriptions = OFFLINE_ENDPOINTS.map(endpoint =>
      dispatch(endpoint.initiate()),
    );
    return () =>
      subscriptions.forEach(subscription => subscription.unsubscribe());
  }, [dispatch]);
}
