import Contacts from 'react-native-contacts';
import { requestPermission } from './permissions';

const nameOf = ({ displayName, givenName, familyName, company }) =>
  displayName || [givenName, familyName].filter(Boolean).join(' ') || company;

const rowsOf = (contact) =>
  [...new Set(contact.phoneNumbers.map(({ number }) => number))].map((phone) => ({
    id: `${contact.recordID} ${phone}`,
    name: nameOf(contact) || phone,
    phone,
  }));

/** One row for each number, by name. Null means that the user refused. */
export const listContacts = async () => {
  if ((await requestPermission('contacts')) !== 'granted') return null;
  const contacts = await Contacts.getAllWithoutPhotos();
  return contacts.flatMap(rowsOf).sort((a, b) => a.name.localeCompare(b.name));
};
