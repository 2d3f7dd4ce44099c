import account from './account.json';
import bulk from './bulk.json';
import calendar from './calendar.json';
import common from './common.json';
import editor from './editor.json';
import list from './list.json';
import map from './map.json';
import notes from './notes.json';
import notifications from './notifications.json';
import settings from './settings.json';
import transfer from './transfer.json';

export { it as dateLocale } from 'date-fns/locale/it';

/** Model-written translation. */
export const translation = {
  account,
  bulk,
  calendar,
  common,
  editor,
  list,
  map,
  notes,
  notifications,
  settings,
  transfer,
};
