import * as SecureStore from 'expo-secure-store';

// Readable while an upload finishes behind the lock screen, and never restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (name) => SecureStore.getItemAsync(name, OPTIONS);

export const writeSecret = (name, text) => SecureStore.setItemAsync(name, text, OPTIONS);

export const removeSecret = (name) => SecureStore.deleteItemAsync(name, OPTIONS);
