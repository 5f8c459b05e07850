import { z } from 'zod/v3';
import type { Notice } from '../../domain/types';
import { removeDuplicates } from '../../domain/collections';
import { convertHtmlToText } from '../http/convertHtmlToText';
import { cleanFeedText, removeTranslation } from './feedText';

const periodSchema = z.object({
  start: z.string().nullish(),
  end: z.string().nullish(),
});

const alertSchema = z.object({
  headerText: z.string(),
  descriptionText: z.string().nullish(),
  communicationPeriod: z.array(periodSchema).nullish(),
  impactPeriod: z.array(periodSchema).nullish(),
});

type Alert = z.infer<typeof alertSchema>;

function getPeriods(alert: Alert): z.infer<typeof periodSchema>[] {
  return [...(alert.communicationPeriod ?? []), ...(alert.impactPeriod ?? [])];
}

function getStartTime(alert: Alert): number {
  return Date.parse(getPeriods(alert).at(0)?.start ?? '') || 0;
}

function isInEffect(alert: Alert, startTime: number, endTime: number): boolean {
  const periods = getPeriods(alert);
  return (
    periods.length === 0 ||
    periods.some(({ start, end }) => {
      // An open bound is either absent or 1970-01-01T00:00:00Z.
      const periodStart = Date.parse(start ?? '') || -Infinity;
      const periodEnd = Date.parse(end ?? '') || Infinity;
      return periodStart <= endTime && startTime < periodEnd;
    })
  );
}

function extractDutchText(text: string): string {
  return cleanFeedText(removeTranslation(convertHtmlToText(text)));
}

function convertAlert(alert: Alert): Notice {
  const title = extractDutchText(alert.headerText);
  const text = extractDutchText(alert.descriptionText ?? '');
  // The header is often a copy of the description, truncated when that is long.
  return text.startsWith(title) ? { title: text, text: '' } : { title, text };
}

/** Returns the distinct notices that are in effect between both times, newest first. */
export type NoticeSelector = (startTime: number, endTime: number) => Notice[];

/** Converts the valid `alerts` once, for any number of periods. */
export function createNoticeSelector(alerts: unknown[]): NoticeSelector {
  const entries = alerts
    .flatMap(alert => alertSchema.safeParse(alert).data ?? [])
    .sort((first, second) => getStartTime(second) - getStartTime(first))
    .map(alert => ({ alert, notice: convertAlert(alert) }))
    .filter(({ notice }) => notice.title !== '');
  return (startTime, endTime) =>
    removeDuplicates(
      entries
        .filter(({ alert }) => isInEffect(alert, startTime, endTime))
        .map(({ notice }) => notice),
      ({ title, text }) => `${title}\n${text}`,
    );
}

export function parseNotices(
  alerts: unknown[],
  startTime: number,
  endTime: number,
): Notice[] {
  return createNoticeSelector(alerts)(startTime, endTime);
}
