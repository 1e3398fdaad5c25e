export const listContacts = async () => null;
