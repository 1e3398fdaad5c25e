import { Platform } from 'react-native';
import { phone } from '../phone';

const toRecord = ({ name, phone: numbers = [] }, index) => {
  const [givenName, ...rest] = name.split(' ');
  return {
    recordID: String(index),
    givenName,
    familyName: rest.join(' '),
    // Only Android gives a display name.
    ...(Platform.OS === 'android' && { displayName: name }),
    phoneNumbers: [numbers].flat().map((number) => ({ label: 'mobile', number })),
  };
};

export default {
  getAllWithoutPhotos: async () => {
    if (phone.permissions.contacts !== 'granted') throw new Error('Permission Denial');
    return phone.contacts.map(toRecord);
  },
};
