/** The browser asks as it opens the camera. If it has been told no already, it is not asked again. */
export async function mayUseCamera(): Promise<boolean> {
  try {
    return (await navigator.permissions.query({ name: 'camera' })).state !== 'denied';
  } catch {
    return true;
  }
}
