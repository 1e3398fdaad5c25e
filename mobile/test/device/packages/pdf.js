import { View } from 'react-native';

const Pdf = ({ source, style }) => <View testID="pdf preview" source={source} style={style} />;

export default Pdf;
