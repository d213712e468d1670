/** Makes sure that this is the only running copy of the app. A phone sees to that itself. */
export const claimStorage = async () => {};
