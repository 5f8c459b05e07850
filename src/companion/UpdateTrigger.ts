export type UpdateTrigger =
  /** The app starts, enters or leaves the foreground, or changes a favourite. */
  | 'app'
  /** The system grants background time. */
  | 'background'
  /** The watch requests the state. */
  | 'watch'
  /** The traveller presses a widget's refresh button. */
  | 'button';
