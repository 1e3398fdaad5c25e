import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, LoadState, Notice, Screen, ScreenFrame } from '../../../components';
import { PdfPreview } from '../../../services/PdfPreview';
import { shareDocument } from '../../../services/share';
import { colors } from '../../../theme/theme';
import { countOf } from '../../../utils/words';
import { DocumentProgress } from './DocumentProgress';

const ShareButton = ({ made }) => {
  const [error, setError] = useState(null);
  const share = () => {
    setError(null);
    shareDocument(made).catch(setError);
  };
  return (
    <>
      <Notice message={error && `It could not be shared. ${error.message}`} />
      <Button title="Share or print" icon="share-variant" onPress={share} />
    </>
  );
};

/** Takes what `useDocument` gives. `empty` is an EmptyState's props, for a document of no pages. */
export const DocumentFrame = ({ title, empty, progress, made, error, retry }) => {
  if (!made?.pages) {
    return (
      <Screen title={title} subtitle={made?.race.name}>
        {progress && <DocumentProgress {...progress} />}
        {error && <LoadState resource={{ status: 'failed', error, refresh: retry }} />}
        {made && <EmptyState {...empty} />}
      </Screen>
    );
  }
  return (
    <ScreenFrame
      title={title}
      subtitle={`${countOf(made.pages, 'page')} · ${made.race.name}`}
      action={{ icon: 'refresh', label: 'Make it again', onPress: retry }}
      footer={
        <>
          <Notice tone="info" message={made.note} />
          <ShareButton made={made} />
        </>
      }
    >
      <PdfPreview uri={made.uri} style={styles.preview} />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({ preview: { flex: 1, backgroundColor: colors.raised } });
