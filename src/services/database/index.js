import { connect } from './connection';
import { designRecords } from './designs';
import { DATABASE_NAME } from './opening';
import { planRecords } from './plan';
import { recentColorRecords, settingRecords } from './preferences';

export async function openDatabase(name = DATABASE_NAME) {
  const connection = await connect(name);
  return {
    rescue: connection.rescue,
    designs: designRecords(connection),
    plan: planRecords(connection),
    recentColors: recentColorRecords(connection),
    settings: settingRecords(connection),
  };
}
