// All that the database and expo-sqlite's JavaScript layer import from the platform.
export const File = null;
export const Platform = { OS: 'ios' };
export const registerDatabaseForDevToolsAsync = async () => {};
export const unregisterDatabaseForDevToolsAsync = async () => {};
