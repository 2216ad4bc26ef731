import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** Returns a function that opens the patient's whole record in the PDF viewer. */
export function useOpenHealthRecord() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return () =>
    navigation.navigate('Pdf', {
      title: t('settings:record.documentTitle'),
      path: '/account/record',
      fileName: 'Fernwell-record.pdf',
    });
}
