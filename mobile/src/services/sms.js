import { Linking, Platform } from 'react-native';

export const composeSms = (phone, text) => {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  const number = phone.replace(/[^\d+]/g, '');
  return Linking.openURL(`sms:${number}${separator}body=${encodeURIComponent(text)}`);
};
