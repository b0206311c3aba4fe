// All that expo-sqlite's JavaScript layer asks of the platform.
export const Platform = { OS: 'ios' };
export const registerDatabaseForDevToolsAsync = async () => {};
export const unregisterDatabaseForDevToolsAsync = async () => {};
