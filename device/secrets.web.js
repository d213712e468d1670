// A browser has no secure store. Tokens stay with the origin, like the jobs that they guard.

export const readSecret = async (name) => localStorage.getItem(name);

export const writeSecret = async (name, text) => localStorage.setItem(name, text);

export const removeSecret = async (name) => localStorage.removeItem(name);
