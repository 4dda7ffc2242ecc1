import { expect, test } from 'vitest';
import { selectFramedPoints } from './mapExtent';

const DALLAS = { lat: 32.78, lng: -96.8 };
const FORT_WORTH = { lat: 32.75, lng: -97.33 };
const HOUSTON = { lat: 29.76, lng: -95.37 };
const STORES = [DALLAS, FORT_WORTH, HOUSTON];

test('frames the origin and the stores within driving range', () => {
  const irving = { lat: 32.81, lng: -96.95 };
  expect(selectFramedPoints(STORES, irving)).toEqual([irving, DALLAS, FORT_WORTH]);
});

test('frames the nearest store when none is within driving range', () => {
  const tyler = { lat: 32.35, lng: -95.3 };
  expect(selectFramedPoints(STORES, tyler)).toEqual([tyler, DALLAS]);
});

test.each([null, { lat: 51.5, lng: 0 }])('frames all stores for the origin %j', (origin) => {
  expect(selectFramedPoints(STORES, origin)).toEqual(STORES);
});
