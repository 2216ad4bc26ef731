import { buildPage } from '../factories/buildPage';
import {
  buildDecidedRefill,
  buildMedication,
  buildMedicationChart,
  buildPharmacy,
  buildRefill,
} from '../factories/refills';

export const refillRoutes = {
  'GET /formulary': {
    drugs: [
      {
        id: 'drug-1',
        name: 'Lisdexamfetamine',
        labelTitle: 'Vyvanse',
        deaSchedule: 'II',
      },
      {
        id: 'drug-2',
        name: 'Escitalopram',
        labelTitle: 'Lexapro',
        deaSchedule: 'none',
      },
    ],
    deaSchedules: [
      { id: 'none', maxRefillCount: 11 },
      { id: 'II', maxRefillCount: 0 },
    ],
  },
  'GET /medications': [buildMedication()],
  'GET /medications/{medicationId}': buildMedication(),
  'POST /medications/{medicationId}/change': buildMedication(),
  'POST /medications/{medicationId}/renew': buildMedication(),
  'POST /medications/{medicationId}/stop': buildMedication(),
  'GET /patients/{patientId}/medications': buildMedicationChart(),
  'POST /patients/{patientId}/medications': buildMedication(),
  'GET /refills': buildPage(),
  'POST /refills': buildRefill(),
  'GET /refills/pending': [],
  'GET /refills/decided': buildPage(),
  'GET /refills/{refillId}': buildRefill(),
  'PATCH /refills/{refillId}': ({ body }) => buildDecidedRefill(body),
  'GET /pharmacies': [buildPharmacy()],
  'POST /pharmacies': ({ body }) => buildPharmacy(body),
  'PATCH /pharmacies/{pharmacyId}': ({ body }) => buildPharmacy(body),
  'DELETE /pharmacies/{pharmacyId}': null,
  'GET /health-history': { allergies: null, currentMedications: null },
  'PUT /health-history': ({ body }) => body,
};
