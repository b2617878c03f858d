import { randomUUID } from 'expo-crypto';

import { createStorage } from '@/lib/db/storage';
import type { Services } from '@/lib/services';
import { deviceClock } from '@/lib/time/clock';
import { backupFiles } from '@/utils/backup-files';
import { deviceLanguage } from '@/utils/device-language';
import { logError } from '@/utils/log';
import { createReminders } from '@/utils/notifications';
import { photos } from '@/utils/photos';
import { databaseFiles } from '@/utils/sqlite';

export function createDeviceServices(): Services {
  return {
    storage: createStorage(databaseFiles, deviceLanguage(), deviceClock),
    reminders: createReminders(),
    photos,
    backupFiles,
    clock: deviceClock,
    newId: randomUUID,
    logError,
  };
}
