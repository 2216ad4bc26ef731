import { useTranslation } from 'react-i18next';

import { useShareEducationMaterialMutation } from '../../../../api/chartApi';
import { Button } from '../../../../components/Button';
import { IconText } from '../../../../components/IconText';
import { PdfViewer } from '../../../../components/pdf/PdfViewer';
import { useAction } from '../../../../hooks/useAction';
import { useToast } from '../../../../hooks/useToast';
import { getFirstName } from '../../../../utils/names';

export function EducationPreviewScreen({ navigation, route }) {
  const { material, patient } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const [shareEducationMaterial] = useShareEducationMaterialMutation();
  const name = getFirstName(patient.name);
  const sharedMessage = t('chart:records.shared', { name });

  const [shareMaterial, isSharing] = useAction(async () => {
    await shareEducationMaterial({
      patientId: patient.id,
      materialId: material.id,
    }).unwrap();
    showToast(sharedMessage);
    navigation.goBack();
  });

  return (
    <PdfViewer
      title={material.title}
      path={`/education/${material.id}/file`}
      footer={
        material.isShared ? (
          <IconText icon="check">{sharedMessage}</IconText>
        ) : (
          <Button
            label={t('chart:education.share', { name })}
            isLoading={isSharing}
            requiresConnection
            onPress={shareMaterial}
          />
        )
      }
    />
  );
}
