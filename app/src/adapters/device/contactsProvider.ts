import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { AppError } from '@/lib/errors';
import type { ContactsProvider } from '../types';

export const contactsProvider: ContactsProvider = {
  async pickContactName() {
    const { granted, accessPrivileges } = await requestPermissionsAsync();
    if (!granted) throw new AppError('contacts_permission_denied', 'Contacts permission was not granted');
    const contact = await Contact.presentPicker();
    if (!contact) return null;
    return contact.getFullName().catch((cause: unknown) => {
      // With limited access the iOS picker also lists contacts that the app cannot read.
      if (accessPrivileges !== 'limited') throw cause;
      throw new AppError('contacts_permission_denied', 'The picked contact is outside the limited access', { cause });
    });
  },
};
