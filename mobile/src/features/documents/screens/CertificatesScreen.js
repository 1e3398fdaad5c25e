import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { PdfFrame } from '../components/PdfFrame';
import { useCertificateStudio } from '../components/useCertificateStudio';
import { makeCertificates } from '../makeDocuments';
import { useDocument } from '../useDocument';

const EMPTY = {
  icon: 'certificate-outline',
  title: 'No winners yet',
  message: 'A category gets its certificate once one of its arrivals is approved.',
};

export const CertificatesScreen = ({ route }) => {
  const { studio, photograph } = useCertificateStudio();
  const make = useCallback(
    (raceId, report) => makeCertificates(raceId, report, photograph),
    [photograph],
  );
  const making = useDocument(make, route.params.raceId);
  return (
    <View style={styles.screen}>
      {studio}
      <PdfFrame title="Certificates" empty={EMPTY} {...making} />
    </View>
  );
};

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
