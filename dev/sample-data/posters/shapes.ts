/** SVG markup. A list is painted in order, so later entries cover earlier ones. */
export type Shape = string | Shape[];

export function serializeShape(shape: Shape): string {
  return typeof shape === 'string' ? shape : shape.map(serializeShape).join('');
}

export function drawRect(x: number, y: number, width: number, height: number, fill: string, radius = 0): Shape {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(x: number, y: number, radiusX: number, radiusY: number, fill: string): Shape {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): Shape {
  return drawEllipse(x, y, radius, radius, fill);
}

/** A subpath inside another one is a hole. */
export function drawPath(pathData: string, fill: string): Shape {
  return `<path d="${pathData}" fill="${fill}" fill-rule="evenodd"/>`;
}

export function drawLine(pathData: string, color: string, width: number): Shape {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Returns the path data of a rectangle whose top is a semicircle. */
export function getArchPath(x: number, y: number, width: number, height: number): string {
  const radius = width / 2;
  return `M${x} ${y + height}V${y + radius}a${radius} ${radius} 0 0 1 ${width} 0V${y + height}Z`;
}

export function drawArch(x: number, y: number, width: number, height: number, fill: string): Shape {
  return drawPath(getArchPath(x, y, width, height), fill);
}

/** Moves the origin of `shape` to (`x`, `y`) and scales the shape around it. */
export function moveShape(x: number, y: number, scale: number, shape: Shape): Shape {
  return [`<g transform="translate(${x} ${y}) scale(${scale})">`, shape, '</g>'];
}

export function rotateShape(degrees: number, shape: Shape): Shape {
  return [`<g transform="rotate(${degrees})">`, shape, '</g>'];
}

/** Reflects `shape` across the vertical line at `axisX`. */
export function mirrorShape(axisX: number, shape: Shape): Shape {
  return [`<g transform="matrix(-1 0 0 1 ${2 * axisX} 0)">`, shape, '</g>'];
}

/** Paint opacity is used because group opacity makes the rasterizer allocate a layer. */
export function fadeShape(opacity: number, shape: Shape): Shape {
  return [`<g fill-opacity="${opacity}" stroke-opacity="${opacity}">`, shape, '</g>'];
}
