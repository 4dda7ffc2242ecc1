import { MAX_JOB_NOTE_LENGTH } from '@coilside/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { clearUserData, hydrateDeviceData } from './deviceData';
import { createReading, updateReading, useReadingsStore } from './readings';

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
  useReadingsStore.setState({ readings: [] });
});

it('keeps readings at sign-out', () => {
  const reading = createReading('a', VALUES);
  clearUserData();
  expect(useReadingsStore.getState().readings).toEqual([reading]);
});

it('keeps a reading whose note exceeded the limit across a restart', async () => {
  updateReading(createReading('a', VALUES), { jobNote: 'x'.repeat(MAX_JOB_NOTE_LENGTH + 1) });
  await hydrateDeviceData();
  expect(useReadingsStore.getState().readings[0]?.jobNote).toHaveLength(MAX_JOB_NOTE_LENGTH);
});

it('drops only a damaged reading', async () => {
  const reading = createReading('a', VALUES);
  const readings = [{ ...reading, id: 'b', refrigerant: 'R-999' }, reading];
  await AsyncStorage.setItem('coilside.readings', JSON.stringify({ state: { readings }, version: 1 }));
  await hydrateDeviceData();
  expect(useReadingsStore.getState().readings).toEqual([reading]);
});
