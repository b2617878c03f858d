import { randomUUID } from 'expo-crypto';

import { deviceClock } from '@/lib/clock';
import { openDatabase } from '@/lib/db/open';
import type { Services } from '@/lib/services';
import { backupFiles } from '@/utils/backup-files';
import { deviceLanguage } from '@/utils/device-language';
import { logError } from '@/utils/log';
import { createReminders } from '@/utils/notifications';
import { photos } from '@/utils/photos';
import { connect } from '@/utils/sqlite';

export async function openDeviceServices(): Promise<Services> {
  return {
    database: await openDatabase(await connect(), deviceLanguage()),
    reminders: createReminders(),
    photos,
    backupFiles,
    clock: deviceClock,
    newId: randomUUID,
    logError,
  };
}
