import { useTranslation } from 'react-i18next';

import { useGetEducationMaterialsQuery } from '../../../../api/chartApi';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { EmptyState } from '../../../../components/EmptyState';
import { IconText } from '../../../../components/IconText';
import { ListCard } from '../../../../components/ListCard';
import { ListRow } from '../../../../components/ListRow';
import { Pill } from '../../../../components/Pill';
import { QueryState } from '../../../../components/QueryState';
import { Screen } from '../../../../components/Screen';
import { SectionHeader } from '../../../../components/SectionHeader';
import { SkeletonRows } from '../../../../components/Skeleton';
import { PatientRow } from '../../patients/PatientRow';

export function ShareEducationScreen({ navigation, route }) {
  const { patient } = route.params;
  const { t } = useTranslation();
  const materialsQuery = useGetEducationMaterialsQuery(patient.id);

  return (
    <Screen
      title={t('chart:education.title')}
      query={materialsQuery}
      footer={
        <Button
          label={t('actions.done')}
          variant="tonal"
          onPress={navigation.goBack}
        />
      }
    >
      <Card>
        <PatientRow patient={patient} />
      </Card>
      <SectionHeader title={t('chart:education.library')} />
      <QueryState query={materialsQuery} skeleton={<SkeletonRows count={3} />}>
        {materials =>
          materials.length === 0 ? (
            <EmptyState
              icon="book-open-page-variant-outline"
              title={t('chart:education.emptyTitle')}
              message={t('chart:education.emptyMessage')}
            >
              <Button
                label={t('chart:upload.title')}
                variant="outline"
                onPress={() =>
                  navigation.replace('UploadDocument', { patient })
                }
              />
            </EmptyState>
          ) : (
            <>
              <ListCard>
                {materials.map(material => (
                  <MaterialRow
                    key={material.id}
                    material={material}
                    onPress={() =>
                      navigation.navigate('EducationPreview', {
                        material,
                        patient,
                      })
                    }
                  />
                ))}
              </ListCard>
              <IconText icon="information-outline">
                {t('chart:education.hint')}
              </IconText>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}

function MaterialRow({ material, onPress }) {
  const { t } = useTranslation();

  return (
    <ListRow
      icon="book-open-page-variant-outline"
      tone="warning"
      title={material.title}
      subtitle={t('records:documents.pageCount', { count: material.pageCount })}
      trailing={
        material.isShared && (
          <Pill
            label={t('chart:education.shared')}
            icon="check"
            tone="success"
          />
        )
      }
      onPress={onPress}
    />
  );
}
