import { Platform } from 'react-native';

export const getModel = () => (Platform.OS === 'ios' ? 'Sample iPhone' : 'Sample Android');
