import { View } from 'react-native';

const FILL = { flex: 1, border: 0 };

export const PdfPreview = ({ uri, style }) => (
  <View style={style}>
    <iframe src={`${uri}#toolbar=0&view=FitH`} title="PDF preview" style={FILL} />
  </View>
);
