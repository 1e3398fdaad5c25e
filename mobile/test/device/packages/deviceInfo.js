import { Platform } from 'react-native';
import { phone } from '../phone';

export const isLocationEnabled = async () => phone.locationOn;

export const getModel = () => (Platform.OS === 'ios' ? 'Sample iPhone' : 'Sample Android');
