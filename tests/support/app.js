import { bytesOfFile, disk, dropHandles, faults, putFile } from '../../scripts/headless/sqlite';
import { restylePanel } from '../../src/design/edits';
import { createServices } from '../../src/services';
import { DATABASE_NAME } from '../../src/services/database/opening';
import { startStore } from '../../src/store';
import { edit } from '../../src/store/openDesign/editThunks';
import { resetPhone } from './phone/modules';

export const DATABASE_PATH = `/databases/${DATABASE_NAME}`;

export function freshInstall() {
  disk.forEach((database) => database.close());
  disk.clear();
  dropHandles();
  faults.beforeStatement = null;
  resetPhone();
}

/** The real store and services with no screens. Calling it again is a restart: only what was stored carries over. */
export async function launch(replacedServices) {
  const told = [];
  const tell = (message) => told.push(message);
  const services = {
    ...(await createServices()),
    notices: { info: tell, success: tell, error: tell },
    ...replacedServices,
  };
  const { dispatch, getState } = await startStore(services);
  return {
    ...services,
    dispatch,
    getState,
    told,
    design: () => getState().openDesign.design,
    restyle: (panelId, change) => dispatch(edit(restylePanel(panelId, change))),
  };
}

export const sql = (statement) => disk.get(DATABASE_PATH).exec(statement)[0]?.values ?? [];

export function failWrites() {
  faults.beforeStatement = (statement) => {
    if (statement === 'COMMIT') throw new Error('database or disk is full');
  };
}

export function mendDisk() {
  faults.beforeStatement = null;
}

export const grantPro = (app, expiresAt = '2099-01-01T00:00:00.000Z') =>
  app.database.plan.saveEntitlement({ isPro: true, plan: 'annual', expiresAt }, new Date().toISOString());

/** Settles `promise` while the fake clock runs. */
export async function whileTimePasses(promise, milliseconds) {
  const [result] = await Promise.all([promise, jest.advanceTimersByTimeAsync(milliseconds)]);
  return result;
}

export const installDatabase = (bytes) => putFile(DATABASE_PATH, bytes);

export const databaseBytes = () => bytesOfFile(DATABASE_PATH);

/** Every stored design, whole, in the order that they were made. */
export const allDesigns = async ({ database: { designs } }) => Promise.all((await designs.ids()).map(designs.load));
