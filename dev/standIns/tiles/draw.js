// Redraws the pictures in this folder: `node dev/standIns/tiles/draw.js`.
const fs = require('node:fs');
const path = require('node:path');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const COASTS = {
  light: {
    water: ['#CDE6F7', '#BCDCF4', '#AED3F0'],
    land: ['#F6F2E4', '#EAEFD9', '#DEE9CD', '#D2E2C2'],
    shore: '#86AECB',
    road: '#E9C79A',
  },
  dark: {
    water: ['#12284B', '#0E2140', '#0B1B37'],
    land: ['#272E3C', '#27343C', '#283A3D', '#2A413F'],
    shore: '#4A6790',
    road: '#5D6272',
  },
};

// From dry, through drizzle, to a downpour.
const RAIN = [
  '#00000000',
  '#7CC4F5',
  '#3D8FE6',
  '#2FB866',
  '#F4DC3C',
  '#F59429',
  '#DE3A2E',
];

const mix = (from, to, share) => from + (to - from) * share;
const ease = share => share * share * (3 - 2 * share);
const band = (colours, level) =>
  colours[Math.max(0, Math.min(colours.length - 1, Math.floor(level)))];

/** Smooth noise from 0 to 1, on a grid that wraps so that tiles join up. */
function noise(x, y, cells, seed) {
  const column = Math.floor(x * cells);
  const row = Math.floor(y * cells);
  const corner = (right, down) => {
    const angle =
      ((column + right) % cells) * 91.7 + ((row + down) % cells) * 47.3;
    return Math.abs(Math.sin(angle + cells + seed) * 15731.7) % 1;
  };
  const across = ease(x * cells - column);
  return mix(
    mix(corner(0, 0), corner(1, 0), across),
    mix(corner(0, 1), corner(1, 1), across),
    ease(y * cells - row),
  );
}

/** Noise with ever finer and fainter detail. */
const roughNoise = (x, y, cells, seed) =>
  [1, 2, 4, 8, 16, 32].reduce(
    (sum, detail) => sum + noise(x, y, cells * detail, seed) / (2 * detail),
    0,
  );

const ground = (x, y) => roughNoise(x, y, 3, 35);
const SEA_LEVEL = ground(0.5, 0.5);

/** How far the contour at `level` is, as a share of the tile. */
function distanceToContour(heightAt, level, x, y) {
  const step = 0.001;
  const height = heightAt(x, y);
  const rise = Math.hypot(
    heightAt(x + step, y) - height,
    heightAt(x, y + step) - height,
  );
  return (Math.abs(height - level) * step) / rise;
}

const roads = (x, y) => noise(x, y, 4, 2) + noise(x, y, 9, 5) / 4;

const coast = colours => (x, y) => {
  const height = ground(x, y) - SEA_LEVEL;
  if (distanceToContour(ground, SEA_LEVEL, x, y) < 0.001) {
    return colours.shore;
  }
  if (height < 0) {
    return band(colours.water, -height / 0.04);
  }
  return distanceToContour(roads, 0.62, x, y) < 0.0018
    ? colours.road
    : band(colours.land, height / 0.055);
};

/** A front from south-west to north-east, which fades before the edges. */
function showers(x, y) {
  const fromFront = Math.abs(x + y - 0.84);
  const fromMiddle = Math.hypot(x - 0.5, y - 0.5);
  const strength =
    roughNoise(x, y, 14, 3) - 1.1 * fromFront - 9 * fromMiddle ** 4;
  return band(RAIN, (strength - 0.35) / 0.06);
}

function savePicture(canvasKit, name, size, colourAt) {
  const pixels = Buffer.alloc(size * size * 4, 0xff);
  for (let index = 0; index < size * size; index += 1) {
    const colour = colourAt(
      (index % size) / size,
      Math.floor(index / size) / size,
    );
    pixels.write(colour.slice(1), index * 4, 'hex');
  }
  const format = {
    width: size,
    height: size,
    colorType: canvasKit.ColorType.RGBA_8888,
    alphaType: canvasKit.AlphaType.Unpremul,
    colorSpace: canvasKit.ColorSpace.SRGB,
  };
  const image = canvasKit.MakeImage(format, pixels, size * 4);
  fs.writeFileSync(path.join(__dirname, name), image.encodeToBytes());
}

loadCanvasKit().then(canvasKit => {
  savePicture(canvasKit, 'coast-light.png', 1024, coast(COASTS.light));
  savePicture(canvasKit, 'coast-dark.png', 1024, coast(COASTS.dark));
  savePicture(canvasKit, 'showers.png', 768, showers);
});
