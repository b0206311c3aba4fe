import { connect } from './connection';
import { designRecords } from './designs';
import { planRecords } from './plan';
import { recentColorRecords, settingRecords } from './preferences';

export async function openDatabase(name) {
  const connection = await connect(name);
  return {
    designs: designRecords(connection),
    plan: planRecords(connection),
    recentColors: recentColorRecords(connection),
    settings: settingRecords(connection),
  };
}
