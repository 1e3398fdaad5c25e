export const shareDocument = async ({ uri, name }) => {
  const link = document.createElement('a');
  link.href = uri;
  link.download = name;
  link.click();
};
