import { MAX_JOB_NOTE_LENGTH } from '@coilside/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { adoptDeviceData } from './createPerUserStore';
import { clearDeviceData, hydrateDeviceData } from './deviceData';
import { buildReading, updateReading, useReadingsStore } from './readings';

const VALUES = {
  refrigerant: 'R-22',
  mode: 'pt',
  pressure: 68.5,
  satTemp: 40,
  result: 40,
  units: 'imperial',
} as const;

beforeEach(async () => {
  await hydrateDeviceData();
  await clearDeviceData();
});

it('keeps a reading whose note exceeded the limit across a restart', async () => {
  updateReading(buildReading('a', VALUES), { jobNote: 'x'.repeat(MAX_JOB_NOTE_LENGTH + 1) });
  await hydrateDeviceData();
  expect(useReadingsStore.getState().readings[0]?.jobNote).toHaveLength(MAX_JOB_NOTE_LENGTH);
});

it('drops only an invalid reading', async () => {
  const reading = buildReading('a', VALUES);
  const readings = [{ ...reading, id: 'b', refrigerant: 'R-999' }, reading];
  await AsyncStorage.setItem('coilside.readings', JSON.stringify({ state: { readings }, version: 1 }));
  await adoptDeviceData();
  expect(useReadingsStore.getState().readings).toEqual([reading]);
});
