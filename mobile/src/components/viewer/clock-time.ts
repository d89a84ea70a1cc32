/** A capture time as the camera's clock showed it. Only a bare instant is shifted into this phone's zone. */
export function clockTime(takenAt: string): string {
  return takenAt.replace(/[+-]\d\d:\d\d$/, "");
}
