import Share from 'react-native-share';

export const shareDocument = async ({ uri, name }) => {
  await Share.open({ url: uri, title: name, type: 'application/pdf', failOnCancel: false });
};
