import { StyleSheet } from 'react-native';
import { PdfPreview } from '../../../services/PdfPreview';
import { colors } from '../../../theme/theme';
import { countOf } from '../../../utils/words';
import { DocumentFrame } from './DocumentFrame';

export const PdfFrame = (props) => (
  <DocumentFrame
    fills
    size={props.made?.pages && countOf(props.made.pages, 'page')}
    shareTitle="Share or print"
    {...props}
  >
    {({ uri }) => <PdfPreview uri={uri} style={styles.preview} />}
  </DocumentFrame>
);

const styles = StyleSheet.create({ preview: { flex: 1, backgroundColor: colors.raised } });
