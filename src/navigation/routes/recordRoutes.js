import { DocumentScreen } from '../../screens/records/DocumentScreen';
import { LabResultScreen } from '../../screens/records/LabResultScreen';
import { PdfScreen } from '../../screens/records/PdfScreen';
import { PlanScreen } from '../../screens/records/PlanScreen';
import { PortalScreen } from '../../screens/records/PortalScreen';
import { VisitSummaryScreen } from '../../screens/records/VisitSummaryScreen';

const getRouteId = ({ params }) => params.id;

export const recordRoutes = {
  patient: [
    { name: 'Document', component: DocumentScreen, getId: getRouteId },
    { name: 'LabResult', component: LabResultScreen },
    { name: 'Pdf', component: PdfScreen },
    { name: 'Plan', component: PlanScreen },
    { name: 'Portal', component: PortalScreen },
    { name: 'VisitSummary', component: VisitSummaryScreen },
  ],
  clinician: [{ name: 'Pdf', component: PdfScreen }],
};
