// In degrees of latitude: about 5 km.
const SMALLEST_SPAN = 0.045;

// The markers keep to this share of the view, which leaves room for labels.
const FILL = 0.55;

function extent(values) {
  const low = Math.min(...values);
  const high = Math.max(...values);
  return { middle: (low + high) / 2, span: high - low };
}

/** Gives the projection `position => {x, y}` that fits `positions` in a view. */
export function framePositions(positions, { width, height }) {
  const north = extent(positions.map(position => position.latitude));
  const east = extent(positions.map(position => position.longitude));
  const narrowing = Math.cos((north.middle * Math.PI) / 180);
  const pointsPerDegree =
    FILL *
    Math.min(
      width / Math.max(east.span * narrowing, SMALLEST_SPAN),
      height / Math.max(north.span, SMALLEST_SPAN),
    );

  return ({ latitude, longitude }) => ({
    x: width / 2 + (longitude - east.middle) * narrowing * pointsPerDegree,
    y: height / 2 - (latitude - north.middle) * pointsPerDegree,
  });
}

/** The rectangle that `bounds` cover in the view. */
export function placeBounds({ north, south, east, west }, project) {
  const start = project({ latitude: north, longitude: west });
  const end = project({ latitude: south, longitude: east });
  return {
    left: start.x,
    top: start.y,
    width: end.x - start.x,
    height: end.y - start.y,
  };
}

function tileEdges(centre, length, tileSize) {
  const anchor = Math.round(centre - tileSize / 2);
  const first = anchor - Math.ceil(anchor / tileSize) * tileSize;
  const count = Math.ceil((length - first) / tileSize);
  return Array.from({ length: count }, (_, index) => first + index * tileSize);
}

/** Square tiles that cover the view, one of them centred on `{x, y}`. */
export function coverWithTiles({ x, y }, { width, height }, tileSize) {
  return tileEdges(x, width, tileSize).flatMap(left =>
    tileEdges(y, height, tileSize).map(top => ({
      left,
      top,
      width: tileSize,
      height: tileSize,
    })),
  );
}
