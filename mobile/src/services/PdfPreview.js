import Pdf from 'react-native-pdf';

export const PdfPreview = ({ uri, style }) => (
  <Pdf source={{ uri }} style={style} trustAllCerts={false} fitPolicy={0} />
);
