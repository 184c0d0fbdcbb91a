import { crc32 } from 'node:zlib';
import { memoize } from 'es-toolkit';

const VALUES_PER_POINT = 3;

const hashMallName = memoize((mallName) => crc32(mallName) | 0);

function encodePoints(points) {
  const values = new Int32Array(points.length * VALUES_PER_POINT);
  let index = 0;
  for (const { day, mallName, price } of points) {
    values[index++] = day;
    values[index++] = hashMallName(mallName);
    values[index++] = price;
  }
  return values;
}

// `| 0` makes the checksum a signed integer, as its column is.
const computeChecksum = (values) => crc32(values) | 0;

/**
 * Finds the points to write without reading the stored ones. While their checksum still matches
 * the start of the history, only the rest is new. Otherwise the history is rewritten.
 */
export function diffPoints(points, { pointCount = 0, pointsChecksum = 0 } = {}) {
  const values = encodePoints(points);
  const isRewrite =
    points.length < pointCount ||
    computeChecksum(values.subarray(0, pointCount * VALUES_PER_POINT)) !== pointsChecksum;
  return {
    isRewrite,
    pointsToWrite: isRewrite ? points : points.slice(pointCount),
    pointsChecksum: computeChecksum(values),
  };
}
