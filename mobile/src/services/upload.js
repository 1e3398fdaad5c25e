export const photoForm = async (uri) => {
  const form = new FormData();
  form.append('photo', { uri, name: 'photo.jpg', type: 'image/jpeg' });
  return form;
};
