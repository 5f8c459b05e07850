export interface Disruption {
  id: string;
  type: 'disruption' | 'works';
  /** What is wrong: "Minder treinen door een seinstoring". */
  title: string;
  /** "Utrecht Centraal – Gouda". Empty for a calamity. */
  section: string;
  /** Null for a calamity. */
  start: string | null;
  end: string | null;
  /** Plain text; paragraphs are separated by a blank line. */
  text: string;
  /** An announcement is listed but not counted as a disruption. */
  isAnnouncement: boolean;
  stationNames: string[];
  alternativeTransport: string | null;
  additionalTravelTime: string | null;
  advices: string[];
}
