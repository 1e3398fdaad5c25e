import Share from 'react-native-share';

export const shareDocument = async ({ uri, name, type }) => {
  await Share.open({ url: uri, title: name, type, failOnCancel: false });
};

export const shareText = async (message) => {
  await Share.open({ message, failOnCancel: false });
};
