import { File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

export const readDatabaseFile = (name) => new File(`file://${defaultDatabaseDirectory}`, name).bytes();
