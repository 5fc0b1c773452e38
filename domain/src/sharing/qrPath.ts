import { toQR } from 'toqr';

/** ISO/IEC 18004 requires a light margin of four modules. */
const QUIET_ZONE_SIZE = 4;

/** Returns an SVG path with one unit square per dark module, and the side of the code including its quiet zone. */
export function createQrPath(text: string): { path: string; size: number } {
  const modules = toQR(text);
  const columnCount = Math.sqrt(modules.length);
  const squares = Array.from(modules).flatMap((isDark, index) => {
    const x = QUIET_ZONE_SIZE + (index % columnCount);
    const y = QUIET_ZONE_SIZE + Math.floor(index / columnCount);
    return isDark ? `M${x} ${y}h1v1h-1z` : [];
  });
  return { path: squares.join(''), size: columnCount + 2 * QUIET_ZONE_SIZE };
}
