/** The waiting sign-in reads its own return link, so the router must stay where it is. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.startsWith('cbhi://signed-in')) return path;
  return initial ? '/' : null;
}
