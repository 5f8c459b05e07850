// The entry point without zone data has the same API as the main entry point.
declare module 'moment-timezone/moment-timezone' {
  import moment from 'moment-timezone';
  export default moment;
}
