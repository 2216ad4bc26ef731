import { ChartScreen } from '../../screens/clinician/chart/ChartScreen';
import { EditAllergiesScreen } from '../../screens/clinician/chart/EditAllergiesScreen';
import { EditPlanScreen } from '../../screens/clinician/chart/EditPlanScreen';
import { AddendumScreen } from '../../screens/clinician/chart/notes/AddendumScreen';
import { VisitNoteScreen } from '../../screens/clinician/chart/notes/VisitNoteScreen';
import { ChartDocumentScreen } from '../../screens/clinician/chart/records/ChartDocumentScreen';
import { ChartLabResultScreen } from '../../screens/clinician/chart/records/ChartLabResultScreen';
import { EducationPreviewScreen } from '../../screens/clinician/chart/records/EducationPreviewScreen';
import { PostLabResultScreen } from '../../screens/clinician/chart/records/PostLabResultScreen';
import { ShareEducationScreen } from '../../screens/clinician/chart/records/ShareEducationScreen';
import { UploadDocumentScreen } from '../../screens/clinician/chart/records/UploadDocumentScreen';
import { DocumentScreen } from '../../screens/records/DocumentScreen';
import { LabResultScreen } from '../../screens/records/LabResultScreen';
import { PdfScreen } from '../../screens/records/PdfScreen';
import { PlanScreen } from '../../screens/records/PlanScreen';
import { PortalScreen } from '../../screens/records/PortalScreen';
import { VisitSummaryScreen } from '../../screens/records/VisitSummaryScreen';

export const recordRoutes = {
  patient: [
    { name: 'Document', component: DocumentScreen },
    { name: 'LabResult', component: LabResultScreen },
    { name: 'Pdf', component: PdfScreen },
    { name: 'Plan', component: PlanScreen },
    { name: 'Portal', component: PortalScreen },
    { name: 'VisitSummary', component: VisitSummaryScreen },
  ],
  clinician: [
    { name: 'Addendum', component: AddendumScreen },
    { name: 'Chart', component: ChartScreen },
    { name: 'ChartDocument', component: ChartDocumentScreen },
    { name: 'ChartLabResult', component: ChartLabResultScreen },
    { name: 'EditAllergies', component: EditAllergiesScreen },
    { name: 'EditPlan', component: EditPlanScreen },
    { name: 'EducationPreview', component: EducationPreviewScreen },
    { name: 'PostLabResult', component: PostLabResultScreen },
    { name: 'ShareEducation', component: ShareEducationScreen },
    { name: 'UploadDocument', component: UploadDocumentScreen },
    { name: 'VisitNote', component: VisitNoteScreen },
  ],
};
