import { readFile } from '@dr.pogodin/react-native-fs';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { DeviceInfoModule } from 'react-native-nitro-device-info';
import { v4 as uuid } from 'uuid';

const BOOT_ID_FILE = '/proc/sys/kernel/random/boot_id';

let bootId = null;

export const startCounter = async () => {
  // Where the file is closed to apps, only this run of the app proves the same boot.
  const text = await readFile(BOOT_ID_FILE).catch(() => '');
  // It leaves the phone in records, and other apps see the same raw id.
  const digest = sha256(utf8ToBytes(`pigeon-race ${text.trim() || uuid()}`));
  bootId = bytesToHex(digest).slice(0, 32);
};

/** startupTime is the wall clock less the time since boot, so the wall clock cancels out. */
export const readCounter = () => {
  const { startupTime } = DeviceInfoModule;
  return { counterMs: Math.round(Date.now() - startupTime), counterId: bootId };
};
