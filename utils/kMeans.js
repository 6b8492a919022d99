/**
 * Clustering of weighted points `{ x, y, z, weight }`. A cluster is an array of the input points.
 * The inner loops use indexes, because iterators are several times slower without a JIT.
 */

/** Later iterations move a centroid too little to see. */
const MAX_ITERATION_COUNT = 8;

function computeSquaredDistance(first, second) {
  const dx = first.x - second.x;
  const dy = first.y - second.y;
  const dz = first.z - second.z;
  return dx * dx + dy * dy + dz * dz;
}

/** Returns the weighted mean of the points, carrying their total weight. */
export function computeCentroid(points) {
  const sum = { x: 0, y: 0, z: 0, weight: 0 };
  for (let index = 0; index < points.length; index += 1) {
    const { x, y, z, weight } = points[index];
    sum.x += x * weight;
    sum.y += y * weight;
    sum.z += z * weight;
    sum.weight += weight;
  }
  const { weight } = sum;
  return { x: sum.x / weight, y: sum.y / weight, z: sum.z / weight, weight };
}

/** Returns each index with a probability proportional to its weight, or -1 if all weights are 0. */
function selectWeightedIndex(weights, random) {
  let remainder = random() * weights.reduce((sum, weight) => sum + weight, 0);
  return weights.findIndex((weight) => {
    remainder -= weight;
    return remainder < 0;
  });
}

/** k-means++: a point is likelier to be selected the farther it is from the earlier selections. */
function selectInitialCentroids(points, clusterCount, random) {
  const centroids = [];
  let squaredDistances = points.map(() => Infinity);
  let weights = points.map((point) => point.weight);
  while (centroids.length < clusterCount) {
    const centroid = points[selectWeightedIndex(weights, random)];
    if (!centroid) break;
    centroids.push(centroid);
    squaredDistances = squaredDistances.map((distance, index) =>
      Math.min(distance, computeSquaredDistance(points[index], centroid)),
    );
    weights = squaredDistances.map((distance, index) => distance * points[index].weight);
  }
  return centroids;
}

function findNearestIndex(point, centroids) {
  let nearestIndex = 0;
  let nearestDistance = Infinity;
  for (let index = 0; index < centroids.length; index += 1) {
    const distance = computeSquaredDistance(point, centroids[index]);
    if (distance < nearestDistance) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  }
  return nearestIndex;
}

/** Returns the point nearest to the cluster's centroid. */
export function findCentralPoint(cluster) {
  return cluster[findNearestIndex(computeCentroid(cluster), cluster)];
}

function assignPoints(points, centroids) {
  const clusters = centroids.map(() => []);
  points.forEach((point) => clusters[findNearestIndex(point, centroids)].push(point));
  return clusters;
}

/** Returns clusterCount non-empty clusters, or one per distinct point if there are fewer. */
export function clusterPoints(points, clusterCount, random) {
  let clusters = assignPoints(points, selectInitialCentroids(points, clusterCount, random));
  for (let iteration = 1; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const nextClusters = assignPoints(points, clusters.map(computeCentroid));
    if (nextClusters.some((cluster) => cluster.length === 0)) break;
    clusters = nextClusters;
  }
  return clusters;
}

/** Replaces each point and the later points within maxDistance of it by their centroid. */
export function mergeNearbyPoints(points, maxDistance) {
  const maxSquaredDistance = maxDistance ** 2;
  const clusters = [];
  points.forEach((point) => {
    const nearbyCluster = clusters.find(
      (cluster) => computeSquaredDistance(cluster[0], point) <= maxSquaredDistance,
    );
    if (nearbyCluster) nearbyCluster.push(point);
    else clusters.push([point]);
  });
  return clusters.map(computeCentroid);
}
