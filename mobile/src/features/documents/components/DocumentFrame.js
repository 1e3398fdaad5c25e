import { useState } from 'react';
import { Button, EmptyState, LoadState, Notice, Screen, ScreenFrame } from '../../../components';
import { shareDocument, shareText } from '../../../services/share';
import { DocumentProgress } from './DocumentProgress';

const ShareButton = ({ title, made }) => {
  const [{ error, copied }, setOutcome] = useState({});
  const share = () => {
    setOutcome({});
    (made.uri ? shareDocument(made) : shareText(made.text)).then(
      (outcome) => setOutcome({ ...outcome }),
      (failure) => setOutcome({ error: failure }),
    );
  };
  return (
    <>
      <Notice message={error && `It could not be shared. ${error.message}`} />
      <Notice tone="good" message={copied && 'Copied. Paste it into your chat.'} />
      <Button title={title} icon="share-variant" onPress={share} />
    </>
  );
};

/**
 * Takes what `useDocument` gives. `children` is a function of what was made; `empty` is an
 * EmptyState's props, for when there was nothing to make. A preview that scrolls by itself `fills`.
 */
export const DocumentFrame = ({
  title,
  empty,
  fills,
  size,
  shareTitle = 'Share',
  children,
  progress,
  made,
  error,
  retry,
}) => {
  if (!made?.uri && !made?.text) {
    return (
      <Screen title={title} subtitle={made?.race.name}>
        {progress && <DocumentProgress {...progress} />}
        {error && <LoadState resource={{ status: 'failed', error, refresh: retry }} />}
        {made && <EmptyState {...empty} />}
      </Screen>
    );
  }
  const Frame = fills ? ScreenFrame : Screen;
  return (
    <Frame
      title={title}
      subtitle={size ? `${size} · ${made.race.name}` : made.race.name}
      action={{ icon: 'refresh', label: 'Make it again', onPress: retry }}
      footer={
        <>
          <Notice tone="info" message={made.note} />
          <ShareButton title={shareTitle} made={made} />
        </>
      }
    >
      {children(made)}
    </Frame>
  );
};
