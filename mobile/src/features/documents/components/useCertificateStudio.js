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
  const [pending, setPending] = useState(null);

  useEffect(() => {
    if (!pending) return undefined;
    const frame = requestAnimationFrame(() =>
      snapshotView(view, PRINT_PIXELS)
        .finally(() => setPending(null))
        .then(pending.resolve, pending.reject),
    );
    return () => cancelAnimationFrame(frame);
  }, [pending]);

  const photograph = useCallback(
    (award) => new Promise((resolve, reject) => setPending({ award, resolve, reject })),
    [],
  );

  const studio = pending && (
    <View aria-hidden style={styles.studio}>
      <Certificate key={pending.award.winner.id} ref={view} award={pending.award} />
    </View>
  );
  return { studio, photograph };
};

const styles = StyleSheet.create({ studio: { position: 'absolute', top: 0, left: 0 } });
