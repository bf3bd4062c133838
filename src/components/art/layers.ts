/** One SVG path in one colour. On a phone each is a native view, so shapes of a colour share a layer. */
export interface Layer<Role extends string> {
  role: Role;
  d: string;
  /** Absent for a filled shape. */
  lineWidth?: number;
}

export function fill<Role extends string>(role: Role, ...shapes: string[]): Layer<Role> {
  return { role, d: shapes.join('') };
}

export function line<Role extends string>(role: Role, lineWidth: number, ...shapes: string[]): Layer<Role> {
  return { role, d: shapes.join(''), lineWidth };
}
