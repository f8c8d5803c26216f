import { Path } from 'react-native-svg';

/** Draws shapes, a list of { color, pathData }, with one native view per color. */
export default function ColorPaths({ shapes }) {
  const pathDataByColor = new Map();
  for (const { color, pathData } of shapes) {
    pathDataByColor.set(color, (pathDataByColor.get(color) ?? '') + pathData);
  }
  return [...pathDataByColor].map(([color, pathData]) => (
    <Path key={color} d={pathData} fill={color} />
  ));
}
