import { buildPage } from '../factories/buildPage';
import {
  buildAssessment,
  buildClinicianDetail,
  buildInsurance,
  buildMatchList,
  buildOnboarding,
  buildPayers,
  buildProfile,
  buildQuestions,
} from '../factories/onboarding';

export const onboardingRoutes = {
  'GET /onboarding': buildOnboarding(),
  'GET /assessment/questions': buildQuestions(),
  'GET /assessment': buildAssessment(),
  'PATCH /assessment': buildAssessment(),
  'POST /assessment/submit': buildAssessment(),
  'GET /profile': buildProfile(),
  'PUT /profile': buildProfile(),
  'GET /payers': buildPayers(),
  'GET /insurance': buildInsurance(),
  'PUT /insurance': buildInsurance(),
  'PUT /insurance/card-front': buildInsurance(),
  'DELETE /insurance/card-front': buildInsurance(),
  'PUT /insurance/card-back': buildInsurance(),
  'DELETE /insurance/card-back': buildInsurance(),
  'GET /matches': buildMatchList(),
  'GET /clinicians/{clinicianId}': buildClinicianDetail(),
  'GET /patients': buildPage(),
};
