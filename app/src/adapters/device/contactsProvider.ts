import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { AppError } from '@/lib/errors';
import type { ContactsProvider } from '../types';

export const contactsProvider: ContactsProvider = {
  async pickContactName() {
    const { granted } = await requestPermissionsAsync();
    if (!granted) throw new AppError('contacts_permission_denied', 'Contacts permission was not granted');
    const contact = await Contact.presentPicker();
    return contact ? contact.getFullName() : null;
  },
};
