/** The box that a screen gives an activity. It draws inside it, and saves nothing. */
export interface Room {
  width: number;
  height: number;
}
