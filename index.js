import { registerRootComponent } from 'expo';

import App from './App';
import appConfig from './app.json';
import { createAlertScheduler } from './services/alertScheduler.service';
import { createDatabase } from './services/database.service';
import { createDatePicker } from './services/datePicker.service';
import {
  createRandomId,
  getDeviceTimeZone,
  subscribeToForeground,
} from './services/device.service';
import { fileService } from './services/file.service';
import { openSqliteConnection } from './services/sqlite.service';

const services = {
  database: createDatabase(openSqliteConnection),
  alertScheduler: createAlertScheduler(),
  datePicker: createDatePicker(),
  files: fileService,
  getCurrentTime: Date.now,
  createId: createRandomId,
  getDeviceTimeZone,
  subscribeToForeground,
  appVersion: appConfig.expo.version,
};

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
