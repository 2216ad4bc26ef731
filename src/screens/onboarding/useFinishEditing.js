import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetOnboardingQuery } from '../../api/patientsApi';
import { useToast } from '../../hooks/useToast';

/** Returns `finishEditing()`, which goes back and confirms the save or warns of a coverage mismatch. */
export function useFinishEditing() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { refetch } = useGetOnboardingQuery();

  return async function finishEditing() {
    const mismatch = (await refetch()).data?.coverageMismatch;
    if (mismatch) {
      const warning = t(`onboarding:coverage.${mismatch}.title`);
      showToast(t('onboarding:savedWithWarning', { warning }), {
        isError: true,
      });
    } else {
      showToast(t('onboarding:saved'));
    }
    navigation.goBack();
  };
}
