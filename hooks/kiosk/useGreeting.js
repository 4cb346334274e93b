import { weekOf } from '../../domain/calendar.js';
import { renewalIsNear } from '../../domain/membership.js';
import { dateText } from '../../utils/dateText';
import { useTexts } from '../useTexts';

const SHORTEST_STREAK = 2;

/** The texts and figures of an `ok` reply. */
export function useGreeting(reply) {
  const t = useTexts();
  const {
    firstName,
    visitsLeft,
    expiresOn,
    weekCount,
    weeklyGoal,
    weekDates,
    localDate,
    goalReached,
    streakWeeks,
  } = reply;

  const weekdays = t('greeting.weekdays');
  const title = t('greeting.title', { name: firstName });
  const balance = {
    count: visitsLeft,
    unit: t('greeting.visitsLeft', { count: visitsLeft }),
    expiry: expiresOn
      ? t('greeting.expires', { date: dateText(expiresOn, t.locale) })
      : t('greeting.noExpiry'),
    notice: renewalIsNear(reply, localDate) ? t('greeting.renewSoon') : null,
  };
  const week = {
    summary: t('greeting.week', { visits: weekCount, goal: weeklyGoal }),
    praise: weekCount > weeklyGoal && t('greeting.pastGoal', { count: weekCount - weeklyGoal }),
    count: weekCount,
    goal: weeklyGoal,
    days: weekOf(localDate).map((date, day) => ({
      name: weekdays[day],
      visited: weekDates.includes(date),
      today: date === localDate,
    })),
  };
  const goalLines = goalReached ? [t('greeting.goalReached')] : [];
  if (goalReached && streakWeeks >= SHORTEST_STREAK)
    goalLines.push(t('greeting.streak', { count: streakWeeks }));

  const spoken = [
    title,
    ...goalLines,
    `${visitsLeft} ${balance.unit}`,
    balance.expiry,
    balance.notice,
    week.summary,
    week.praise,
  ];
  return { title, balance, week, goalLines, spoken: spoken.filter(Boolean).join('. ') };
}
