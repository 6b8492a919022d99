import { clusterPoints, computeCentroid, findCentralPoint, mergeNearbyPoints } from '../kMeans';
import { createSeededRandom } from '../random';

function createPoints(xValues) {
  return xValues.map((x) => ({ x, y: 0, z: 0, weight: 1 }));
}

function clusterValues(xValues, clusterCount) {
  return clusterPoints(createPoints(xValues), clusterCount, createSeededRandom(1))
    .map((cluster) => cluster.map((point) => point.x))
    .sort((first, second) => first[0] - second[0]);
}

describe('clusterPoints', () => {
  it('separates groups of nearby points', () => {
    const clusters = clusterValues([0, 1, 50, 51, 100, 101], 3);

    expect(clusters).toEqual([
      [0, 1],
      [50, 51],
      [100, 101],
    ]);
  });

  it('splits evenly spaced points near the middle', () => {
    const xValues = Array.from({ length: 100 }, (_, index) => index);

    const [firstCluster] = clusterValues(xValues, 2);

    expect(Math.abs(firstCluster.length - 50)).toBeLessThanOrEqual(1);
  });

  it('returns one cluster per distinct point when clusterCount is larger', () => {
    expect(clusterValues([3, 3, 7], 5)).toEqual([[3, 3], [7]]);
  });

  it('returns no cluster for no points', () => {
    expect(clusterValues([], 5)).toEqual([]);
  });
});

describe('computeCentroid', () => {
  it('weights the mean', () => {
    const points = [
      { x: 0, y: 0, z: 0, weight: 3 },
      { x: 4, y: 8, z: 12, weight: 1 },
    ];

    expect(computeCentroid(points)).toEqual({ x: 1, y: 2, z: 3, weight: 4 });
  });
});

describe('findCentralPoint', () => {
  it('returns the member nearest to the centroid', () => {
    expect(findCentralPoint(createPoints([0, 4, 11])).x).toBe(4);
  });
});

describe('mergeNearbyPoints', () => {
  it('merges only the points within maxDistance', () => {
    expect(mergeNearbyPoints(createPoints([0, 10, 1]), 2)).toEqual([
      { x: 0.5, y: 0, z: 0, weight: 2 },
      { x: 10, y: 0, z: 0, weight: 1 },
    ]);
  });
});
