export type UpdateTrigger =
  /** The app starts, leaves the foreground or changes a favourite. */
  | 'app'
  /** The app returns to the foreground, where it covers the widgets. */
  | 'resume'
  /** The system grants background time. */
  | 'background'
  /** The watch requests the state. */
  | 'watch'
  /** The traveller presses a widget's refresh button. */
  | 'button';
