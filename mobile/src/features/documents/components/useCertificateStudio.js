import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { snapshotView } from '../../../services/snapshot';
import { Certificate, PRINT_PIXELS } from './Certificate';

/**
 * `photograph(award)` draws that certificate inside `studio`, and gives it as a JPEG. They go one
 * at a time, since each takes 35 MB to draw. The screen puts `studio` behind its own ground.
 */
export const useCertificateStudio = () => {
  const view = useRef(null);
  const [sitting, setSitting] = useState(null);

  useEffect(() => {
    if (!sitting) return undefined;
    const frame = requestAnimationFrame(() =>
      snapshotView(view, PRINT_PIXELS)
        .finally(() => setSitting(null))
        .then(sitting.resolve, sitting.reject),
    );
    return () => cancelAnimationFrame(frame);
  }, [sitting]);

  const photograph = useCallback(
    (award) => new Promise((resolve, reject) => setSitting({ award, resolve, reject })),
    [],
  );

  const studio = sitting && (
    <View aria-hidden style={styles.studio}>
      <Certificate key={sitting.award.winner.id} ref={view} award={sitting.award} />
    </View>
  );
  return { studio, photograph };
};

const styles = StyleSheet.create({ studio: { position: 'absolute', top: 0, left: 0 } });
